import { screen } from '@testing-library/react-native';
import { buildPhoto, buildSite, buildTicket } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const site = buildSite();
const ticket = buildTicket({ siteId: site.id });
const photos = [
  buildPhoto({ siteId: site.id, ownerId: ticket.id, lat: 6.6018, lng: 3.3515 }),
  buildPhoto({ siteId: site.id, ownerId: ticket.id, lat: 6.7, lng: 3.4 }),
];

function renderViewer() {
  return renderApp({
    records: { site: [site], ticket: [ticket], photo: photos },
    route: {
      name: 'PhotoViewer',
      params: { photoIds: photos.map(({ id }) => id), initialIndex: 0 },
    },
  });
}

test("shows the next photo's position", async () => {
  const { user } = await renderViewer();

  await user.press(await screen.findByRole('button', { name: 'Next photo' }));

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(
    screen.getByText(/^6\.70000, 3\.40000 · .* km from site$/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});
