type LinkScreenName = "AcceptInvitation" | "ResetPassword" | "SsoSignIn";

type ParsedLink =
  { screenName: LinkScreenName; token: string } | { errorMessage: string };

const MAILED_TOKEN_PATTERN = /[?&]token=(\w{64,})/;
const JWT_PATTERN = /[?&]token=([\w-]+\.[\w-]+\.[\w-]+)/;

const LINK_TYPES = [
  {
    path: "accept-invitation",
    screenName: "AcceptInvitation",
    tokenPattern: MAILED_TOKEN_PATTERN,
  },
  {
    path: "reset-password",
    screenName: "ResetPassword",
    tokenPattern: MAILED_TOKEN_PATTERN,
  },
  { path: "sso", screenName: "SsoSignIn", tokenPattern: JWT_PATTERN },
] as const;

/** Uses patterns because React Native's URL class finds the host of HTTP URLs only. */
export function parseLink(url: string): ParsedLink {
  const path = /^huntdesk:\/\/([\w-]+)/.exec(url.toLowerCase())?.[1];
  const linkType = LINK_TYPES.find((type) => type.path === path);
  if (!linkType) {
    return {
      errorMessage:
        "Huntdesk doesn't recognize this link. Check that it's complete, or update the app.",
    };
  }
  const token = linkType.tokenPattern.exec(url)?.[1];
  if (!token) {
    return {
      errorMessage:
        "This link is incomplete. Open it again from the original message.",
    };
  }
  return { screenName: linkType.screenName, token };
}
