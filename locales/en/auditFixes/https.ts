export default {
  reasons: {
    httpsUnavailable: {
      label: 'No HTTPS',
      headline: 'Your site has no secure connection',
      why: 'It only opens over http://. Browsers mark it “Not secure”, and what visitors type can be read on the way.',
      action: 'Turn on a certificate for your domain. Most hosts offer **Let’s Encrypt** for free.',
    },
    certificateExpired: {
      label: 'Certificate expired',
      headline: 'Your certificate has expired',
      why: 'Browsers show visitors a full-page warning instead of your site.',
      action: 'Renew the certificate and turn on automatic renewal.',
    },
    certificateNotYetValid: {
      label: 'Certificate not valid yet',
      headline: 'Your certificate isn’t valid yet',
      why: 'Its start date is in the future. Until then, browsers show visitors a full-page warning.',
      action: 'Issue a new certificate that starts today.',
    },
    certificateSelfSigned: {
      label: 'Self-signed certificate',
      headline: 'Your certificate is self-signed',
      why: 'No authority that browsers know has issued it, so visitors get a full-page warning.',
      action:
        'Replace it with one from a public authority. Most hosts offer **Let’s Encrypt** for free.',
    },
    certificateWrongHost: {
      label: 'Certificate for another domain',
      headline: 'Your certificate is for another domain',
      why: 'It doesn’t cover this address, so visitors get a full-page warning.',
      action: 'Issue a new certificate that covers your domain, both with and without **www**.',
    },
    certificateUntrusted: {
      label: 'Certificate not trusted',
      headline: 'Browsers don’t trust your certificate',
      why: 'It couldn’t be verified, so visitors get a full-page warning.',
      action:
        'Replace it with one from a public authority. Most hosts offer **Let’s Encrypt** for free.',
    },
    httpsDowngrade: {
      label: 'Sent back to http://',
      headline: 'The secure address redirects to an insecure one',
      why: 'Visitors who arrive over https:// are sent to http://, and lose the protection.',
      action: 'Remove the redirect to **http://**, and send **http://** to **https://** instead.',
    },
    httpNotRedirected: {
      label: 'http:// isn’t redirected',
      headline: 'Your site also opens without HTTPS',
      why: 'Anyone who follows an http:// link stays on an insecure copy, and search engines see two versions of each page.',
      action: 'Turn on **Force HTTPS**, or add a 301 redirect from **http://** to **https://**.',
    },
    httpError: {
      label: 'http:// shows an error',
      headline: 'The http:// address ends in an error',
      why: 'The secure address works, but older links that start with http:// fail. Your own browser may hide this by switching for you.',
      action:
        'Make **http://** answer with a 301 redirect to **https://**, often called **Force HTTPS**.',
    },
    certificateIncompleteChain: {
      label: 'Certificate partly installed',
      headline: 'Your certificate is only partly installed',
      why: 'The server leaves out an intermediate certificate. Most browsers cope, but some apps and older phones refuse to connect.',
      action: 'Install the certificate again with its **CA bundle**, also called the full chain.',
    },
    httpPortClosed: {
      label: 'http:// doesn’t answer',
      headline: 'The http:// address doesn’t answer',
      why: 'Nothing is insecure, but older links that start with http:// may not reach your site.',
      action: 'Ask your host to open port 80 and send it to **https://** with a 301 redirect.',
    },
    httpsUnverified: {
      label: 'Redirect not checked',
      headline: 'The redirect to HTTPS couldn’t be checked',
      why: 'The audit couldn’t see what the http:// address does, usually because of bot protection. Visitors may well be redirected.',
      action:
        'Type **http://** and your domain into a browser. If you end up on **https://**, visitors do too.',
    },
  },
  guides: {
    certificate: {
      wordpress: {
        note: 'The certificate is managed by your hosting company, not in WordPress.',
        steps: [
          'Sign in to your hosting panel and open **SSL** or **Security**.',
          '{{action}}',
          'In WordPress, check that both addresses in **Settings › General** start with **https://**.',
        ],
      },
      shopify: {
        note: 'Shopify issues and renews the certificate itself; you can’t upload one. It needs your domain to point to Shopify.',
        steps: [
          'Go to **Settings › Domains** and open your domain.',
          'If it shows a problem, copy the **A** and **CNAME** records it gives to your domain provider. Turn off any proxy, such as Cloudflare’s.',
          'Allow up to 48 hours, then contact Shopify support.',
        ],
      },
      wix: {
        note: 'Wix issues and renews the certificate itself; you can’t upload one. It needs your domain to point to Wix.',
        steps: [
          'In your Wix account, open **Domains**.',
          'If your domain isn’t connected, follow the steps shown there to correct its DNS records.',
          'Allow up to 48 hours, then contact Wix support.',
        ],
      },
      squarespace: {
        note: 'Squarespace issues and renews the certificate itself; you can’t upload one. It needs your domain to point to Squarespace.',
        steps: [
          'Go to **Settings › Domains**, open your domain and correct any DNS record marked as wrong.',
          'In **Settings › Developer tools › SSL**, check that the status is **Active**.',
          'Allow up to 48 hours, then contact Squarespace support.',
        ],
      },
      webflow: {
        note: 'Webflow issues and renews the certificate itself. It needs your domain to point to Webflow.',
        steps: [
          'Go to **Site settings › Publishing** and check the status of each domain.',
          'If one shows a problem, copy the DNS records it gives to your domain provider.',
          'Tap **Publish**. If nothing changes in 48 hours, contact Webflow support.',
        ],
      },
      other: {
        steps: [
          'Sign in to your hosting panel and open **SSL** or **Security**.',
          '{{action}}',
          'Can’t find it? Your host’s support can do this for you.',
        ],
      },
    },
    httpsRedirect: {
      wordpress: {
        steps: [
          'In **Settings › General**, check that **WordPress Address** and **Site Address** start with **https://**.',
          'Sign in to your hosting panel and open **SSL** or **Domains**.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Shopify always redirects to HTTPS and has no setting for it, so the cause is usually at your domain provider.',
        steps: [
          'In **Settings › Domains**, check that the domain shows **Connected**, with and without **www**.',
          'At your domain provider, remove any forwarding or proxy, and use the DNS records that Shopify gives.',
        ],
      },
      wix: {
        note: 'Wix always redirects to HTTPS and has no setting for it, so the cause is usually at your domain provider.',
        steps: [
          'In your Wix account, open **Domains** and check that the domain is connected.',
          'At your domain provider, remove any forwarding or proxy, and use the DNS records that Wix gives.',
        ],
      },
      squarespace: {
        steps: [
          'Go to **Settings › Developer tools › SSL**.',
          'Under **Security preference**, choose **Secure** and save.',
          'At your domain provider, remove any forwarding to an **http://** address.',
        ],
      },
      webflow: {
        note: 'Webflow redirects to HTTPS by itself while SSL is on.',
        steps: [
          'In **Site settings › Publishing**, check that SSL is on and each domain is connected.',
          'Remove any **301 redirect** or domain forwarding that points to an **http://** address.',
          'Tap **Publish**.',
        ],
      },
      other: {
        steps: [
          'Sign in to your hosting panel or CDN and open **SSL** or **Domains**.',
          '{{action}}',
          'Can’t find it? Your host’s support can do this for you.',
        ],
      },
    },
  },
};
