"""Noise-free tank traces at one sample every 15 minutes, on a 1,000 L tank burning 2.5 L/h."""

from datetime import UTC, datetime, timedelta

import numpy as np

from mastline.fuel.rules.analysis import analyse_window
from mastline.fuel.rules.series import Tank, Telemetry

START = datetime(2026, 3, 1, tzinfo=UTC)
TANK = Tank(capacity_l=1000, burn_rate_lph=2.5)


class Trace:
    """The generator runs half of the time, so the tank falls by 30 L a day."""

    def __init__(self, *, hours=72, opening_l=400.0, duty_cycle=0.5, start=START):
        self.start = start
        self.hours = np.arange(hours * 4 + 1) / 4
        self.run_hours = 1000 + duty_cycle * self.hours
        self.volumes_l = opening_l - 2.5 * duty_cycle * self.hours

    def add_step(self, hour, litres, duration_hours=0.25):
        self.volumes_l += np.interp(self.hours, [hour, hour + duration_hours], [0, litres])
        return self

    def add_noise(self, noise_l, seed=1):
        self.volumes_l += np.random.default_rng(seed).normal(0, noise_l, len(self.hours))
        return self

    def set_volume(self, from_hour, to_hour, volume_l):
        self.volumes_l[(self.hours >= from_hour) & (self.hours < to_hour)] = volume_l
        return self

    def add_outage(self, from_hour, to_hour):
        return self.set_volume(from_hour, to_hour, np.nan)

    def get_time(self, hour):
        return self.start + timedelta(hours=hour)

    def build_telemetry(self):
        is_received = ~np.isnan(self.volumes_l)
        times_s = self.start.timestamp() + 3600 * self.hours
        return Telemetry(
            times_s[is_received], self.volumes_l[is_received] / 10, self.run_hours[is_received]
        )

    def analyse(self, recorded_fills=(), tank=TANK, zone=UTC):
        return analyse_window(
            self.build_telemetry(),
            new_data_from_s=self.start.timestamp(),
            recorded_fills=recorded_fills,
            tank=tank,
            zone=zone,
        )
