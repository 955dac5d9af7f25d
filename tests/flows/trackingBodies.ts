/** Returns one HTML body per way of making a browser contact `origin`, keyed by a name. */
export function createTrackingBodies(origin) {
  const url = `${origin}/track`;
  const bodies = {
    images: `<img src="${url}"><IMAGE SRC=${url}><img src=" ${url.replace('http:', '')}">
      <img src="&#104;${url.slice(1)}"><input type="image" src="${url}">
      <table background="${url}"><tr><td background="${url}">Cell</td></tr></table>
      <body background="${url}">`,
    srcset: `<img srcset="${url} 1x"><img src="data:image/png;base64,AAAA" srcset="${url} 1x">
      <picture><source srcset="${url}"><img alt=""></picture>`,
    inlineCss: `<p style="background:url(${url})">A</p><p style="background:URL( '${url}' )">B</p>
      <p style="background:\\75rl(${url})">C</p><p style="background:u&#114;l(${url})">D</p>
      <p style="background-image:image-set('${url}' 1x)">E</p>
      <p style="--a:url(${url});background:var(--a)">F</p>
      <p style="border:9px solid;border-image:url(${url}) 9">G</p>
      <ul style="list-style-image:url(${url})"><li>H</li></ul>
      <p style="font-family:'/*';background:url(${url});font-family:'*/'">I</p>`,
    styleSheets: `<style>@import "${url}";@import url(${url});</style><style>@\\69mport "${url}";</style>
      <style>@font-face{font-family:a;src:url(${url})}p{font-family:a;background:url(${url})}
      p::before{content:url(${url})}@media screen{p{background:-webkit-image-set("${url}" 1x)}}</style>
      <link rel="stylesheet" href="${url}"><p>Text</p>`,
    metaRefresh: `<head><meta http-equiv="refresh" content="0;url=${url}"></head>
      <META HTTP-EQUIV=Refresh CONTENT=0;URL=${url}><body><meta http-equiv=refresh content="0;${url}">`,
    forms: `<form id="form" action="${url}"><button>Send</button><input type="submit" value="Send">
      <button formaction="${url}">Send</button></form><img src="x:" onerror="form.submit()">`,
    resourceHints: `<link rel="preconnect" href="${origin}"><link rel="prefetch" href="${url}">
      <link rel="preload" as="image" href="${url}"><base href="${origin}/"><img src="relative">`,
    embeddedContent: `<iframe src="${url}"></iframe><iframe srcdoc="<img src=${url}>"></iframe>
      <object data="${url}"></object><embed src="${url}"><video poster="${url}" src="${url}"></video>
      <audio src="${url}" autoplay></audio><svg><image href="${url}"/><use href="${url}#a"/></svg>`,
    scripts: `<script src="${url}"></script><script>fetch('${url}')</script>
      <svg onload="fetch('${url}')"></svg><details open ontoggle="fetch('${url}')"></details>`,
    parserDifferences: `<noscript><p title="</noscript><img src=${url}>"></noscript>
      <svg><style><img src="${url}"></style></svg>
      <math><mtext><table><mglyph><style><!--</style><img title="--&gt;&lt;img src=${url}&gt;">
      </table></mtext></math><style>p{font-family:"</style><img src=${url}>"}</style>`,
  };
  return Object.entries(bodies).map(([name, html]) => ({
    name,
    html: `${html}<p>End of ${name}</p>`,
  }));
}
