export const carriesSound = (sdp: string) => /^m=audio /m.test(sdp);

const originOf = (sdp: string) => /^o=.*/m.exec(sdp)?.[0];

/** The origin line holds a version, which tells a description that was sent again from a new one. */
export const isRepeatOf = (sdp: string, earlier: { sdp: string } | null) =>
  earlier !== null && originOf(sdp) === originOf(earlier.sdp);

/** Makes the caller start the DTLS handshake: its path is confirmed first, so the picture comes sooner. */
export const withCallerAsDtlsClient = (offer: string) => offer.replace(/^a=setup:actpass/gm, "a=setup:active");
