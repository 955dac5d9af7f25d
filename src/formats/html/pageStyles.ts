/**
 * The styles of exported pages. Every rule goes through an element that the sanitizer never writes
 * (`header`, `nav`, `footer`) or through child combinators, so none reaches into a body.
 */
export const PAGE_STYLES = `
html{color:#11181c;background:#f8f9fa;color-scheme:light;--accent:#1d56d8;--tint:#e3ebfd}
[data-kind=calendar],[data-kind=tasks]{--accent:#92560a;--tint:#fef3df}
[data-kind=contacts]{--accent:#15713a;--tint:#e2f7ea}
[data-kind=notes]{--accent:#842db0;--tint:#f5e9fb}
a:where([href]){color:#1d56d8}
main{max-width:820px;margin:0 auto;padding:20px 16px 48px}
nav{display:flex;flex-wrap:wrap;gap:8px;margin:12px 4px;font-size:14px;color:#666}
nav a,header a{text-decoration:none}
nav a:hover,header a:hover{text-decoration:underline}
section{margin:16px 0;padding:clamp(16px,4vw,32px);border:1px solid #e5e7eb;border-radius:12px;background:#fff}
section>article{overflow-x:auto}
section>header:not(:last-child){margin-bottom:18px;padding-bottom:16px;border-bottom:1px solid #e5e7eb}
header{display:flow-root}
header>small{color:#666;font-size:13px}
header mark{margin-inline-end:8px;padding:3px 10px;border-radius:20px;background:var(--tint);color:var(--accent);font-size:12px;font-weight:600}
header>img{float:right;width:88px;height:88px;margin-left:16px;border-radius:50%;object-fit:cover}
header h1{margin:12px 0 0;font-size:24px;line-height:1.25;letter-spacing:-.3px}
header p{margin:4px 0 0;color:#666}
header table{margin-top:14px;border-collapse:collapse;font-size:14px}
header th{padding:3px 20px 3px 0;color:#666;font-weight:400;text-align:start;vertical-align:top}
header td{padding:3px 0;overflow-wrap:anywhere}
header td small{color:#666;font-size:13px;white-space:nowrap}
footer{margin-top:20px;color:#666;font-size:13px}
@page{margin:16mm}
@media print{
html{background:#fff;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-size:14px}
main{max-width:none;padding:0}
nav{display:none}
section{margin:0;padding:0;border:0;border-radius:0}
section+section{margin-top:28px;padding-top:24px;border-top:2px solid #11181c}
section>article{overflow:visible}
header h1{font-size:21px;break-after:avoid}
header table{font-size:12.5px}
header tr,article img{break-inside:avoid}
article img{max-height:240mm}
article td:nth-last-child(n+9),article td:nth-last-child(n+9)~td,article th:nth-last-child(n+9),article th:nth-last-child(n+9)~th{overflow-wrap:anywhere}
}
`;

export const INDEX_STYLES = `${PAGE_STYLES}
section{padding:0;overflow:hidden}
main>header{margin:20px 4px}
main>header h1{font-size:28px}
section>h2{margin:0;padding:10px 20px;background:var(--tint);color:var(--accent);font-size:14px}
section>a[href]{display:grid;grid-template-columns:minmax(0,1fr) auto;gap:0 16px;padding:11px 20px;color:inherit;text-decoration:none}
section>nav{gap:4px 14px;margin:0 20px 12px}
section>a+a,section>nav+a{border-top:1px solid #e5e7eb}
section>a:hover{background:#f8f9fa}
section b{font-weight:600}
section small{color:#666;font-size:13px}
section span{grid-column:1/-1;overflow:hidden;color:#666;font-size:14px;text-overflow:ellipsis;white-space:nowrap}
`;
