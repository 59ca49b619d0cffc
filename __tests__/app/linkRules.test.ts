import { parseLink } from "../../src/app/linkRules";

const TOKEN = "0123456789abcdef".repeat(4);
const JWT = "eyJhbGci.eyJzdWIi.Sig-na_ture";

test.each([
  [`huntdesk://accept-invitation?token=${TOKEN}`, "AcceptInvitation", TOKEN],
  [`huntdesk://reset-password?token=${TOKEN}`, "ResetPassword", TOKEN],
  [`huntdesk://sso?token=${JWT}`, "SsoSignIn", JWT],
  [`HUNTDESK://SSO?token=${JWT}`, "SsoSignIn", JWT],
  [`huntdesk://sso/?source=100%&token=${JWT}&a=b#top`, "SsoSignIn", JWT],
])("%s opens %s", (url, screenName, token) => {
  expect(parseLink(url)).toEqual({ screenName, token });
});

test.each([
  "huntdesk://accept-invitation",
  "huntdesk://accept-invitation?token=",
  `huntdesk://reset-password?token=${TOKEN.slice(0, -1)}`,
  "huntdesk://sso?token=eyJhbGci.eyJzd",
  `huntdesk://sso?other_token=${JWT}`,
])("%s is reported as incomplete", (url) => {
  expect(parseLink(url).errorMessage).toMatch("link is incomplete");
});

test.each([
  "huntdesk://",
  "huntdesk://accept-invit",
  `https://example.com/sso?token=${JWT}`,
])("%s is reported as unknown", (url) => {
  expect(parseLink(url).errorMessage).toMatch("doesn't recognize this link");
});
