type ConsentDecision = 'allow' | 'deny';

interface ConsentingAccount {
  authorize(authorizationUrl: string, decision: ConsentDecision): Promise<string>;
}

/** Until `signInAs` is called, the user closes the browser without answering. */
export function createScriptedOAuthBrowser() {
  const closeBrowser = async (_authorizationUrl: string): Promise<string | null> => null;
  let answer = closeBrowser;

  return {
    authorize: (authorizationUrl: string) => answer(authorizationUrl),
    /** Answers each consent page over HTTP as this account of the provider stand-in. */
    signInAs(account: ConsentingAccount, decision: ConsentDecision = 'allow') {
      answer = (authorizationUrl) => account.authorize(authorizationUrl, decision);
    },
  };
}

export function createRecordingDocuments() {
  const printedPdfs: { html: string; fileName: string; uri: string }[] = [];
  const sharedPdfUris: string[] = [];
  const sharedTexts: string[] = [];

  return {
    printedPdfs,
    sharedPdfUris,
    sharedTexts,
    async printPdf(html: string, fileName: string) {
      const uri = `file:///reports/${encodeURIComponent(fileName)}`;
      printedPdfs.push({ html, fileName, uri });
      return uri;
    },
    sharePdf: async (uri: string) => void sharedPdfUris.push(uri),
    shareText: async (text: string) => void sharedTexts.push(text),
    deleteAllFiles: async () => void printedPdfs.splice(0),
  };
}

/** Until `setImage` is called, the user cancels the picker. */
export function createScriptedImagePicker() {
  let dataUri: string | null = null;
  return {
    pickImage: async () => dataUri,
    setImage: (newDataUri: string | null) => void (dataUri = newDataUri),
  };
}

/** Keeps running in real time from whatever time it is set to. */
export function createSettableClock() {
  let offsetMs = 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    setTimeMs: (timeMs: number) => void (offsetMs = timeMs - Date.now()),
    advanceTime: (durationMs: number) => void (offsetMs += durationMs),
  };
}
