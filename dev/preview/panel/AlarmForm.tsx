import { useState } from 'react';
import { API_PATH } from '../apiPath.mts';
import { SegmentedControl } from './SegmentedControl';

const alarms = {
  critical: { code: 'DG_FAIL_TO_START', message: 'Generator failed to start' },
  major: { code: 'BATTERY_LOW_VOLTAGE', message: 'Battery voltage below 46 V' },
  minor: { code: 'DOOR_OPEN', message: 'Shelter door open' },
};

type Severity = keyof typeof alarms;

/** Returns the refusal's message, or null if the server accepted the alarm. */
async function postAlarm(
  apiKey: string,
  alarm: object,
): Promise<string | null> {
  const response = await fetch(`${API_PATH}/integration/alarms`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${apiKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ alarms: [alarm] }),
  });
  if (!response.ok) {
    return `The server answered with status ${response.status}.`;
  }
  const { results } = await response.json();
  return results[0].error?.message ?? null;
}

export function AlarmForm({
  apiKey,
  siteCode,
}: {
  apiKey: string;
  siteCode: string;
}) {
  const [severity, setSeverity] = useState<Severity>('critical');
  const [status, setStatus] = useState(
    'Posts to the integration API, as monitoring does.',
  );
  const alarm = { siteCode, severity, ...alarms[severity] };

  async function sendAlarm(verb: 'Raised' | 'Cleared') {
    const clearedAt = verb === 'Cleared' ? new Date().toISOString() : undefined;
    const errorMessage = await postAlarm(apiKey, { ...alarm, clearedAt }).catch(
      () => 'The server is not reachable.',
    );
    setStatus(errorMessage ?? `${verb} “${alarm.message}” at ${siteCode}.`);
  }

  return (
    <section>
      <h2>Alarm at {siteCode}</h2>
      <SegmentedControl<Severity>
        label="Severity"
        options={{ critical: 'Critical', major: 'Major', minor: 'Minor' }}
        value={severity}
        onChange={setSeverity}
      />
      <div className="actions">
        <button
          type="button"
          className="primary"
          onClick={() => sendAlarm('Raised')}
        >
          Raise alarm
        </button>
        <button type="button" onClick={() => sendAlarm('Cleared')}>
          Clear alarm
        </button>
      </div>
      <p role="status">{status}</p>
    </section>
  );
}
