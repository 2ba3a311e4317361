import {getBody} from '../support/apiClient';
import {setUpServer} from '../support/serverFixture';

async function getPage(path: string) {
  const server = await setUpServer();
  return getBody(server.anonymous.get(path));
}

test.each(['/terms', '/privacy', '/support', '/delete-account'])(
  '%s gives the contact address without an account',
  async path => {
    expect(await getPage(path)).toContain('mailto:support@pitchlight.example');
  },
);

test('/privacy credits GeoNames and its licence', async () => {
  expect(await getPage('/privacy')).toMatch(/GeoNames.*CC BY 4\.0/);
});

test('/delete-account leads to the request and says how long erasure takes', async () => {
  expect(await getPage('/delete-account')).toMatch(
    /href="\/app\/profile\/deletion".*14 days.*30 days/s,
  );
});
