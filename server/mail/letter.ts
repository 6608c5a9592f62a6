import type { Language } from '@brassard/domain/fields';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

/** What a mail says. Every part is plain text. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  /** The congress's name, on the band at the top. */
  sender: string;
  heading: string;
  /** Shown large, such as a sign-in code. */
  highlight?: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  footer: string;
}

const paragraph = (text: string, style = '') =>
  `<p style="margin:0 0 16px;white-space:pre-line;${style}">${escapeHtml(text)}</p>`;

const HIGHLIGHT =
  'padding:16px;border-radius:10px;background:#F6ECF1;color:#86305F;text-align:center;font-size:36px;font-weight:700;letter-spacing:8px';
const BUTTON =
  'display:inline-block;margin-bottom:16px;padding:14px 24px;border-radius:10px;background:#86305F;color:#FFFFFF;font-weight:700;text-decoration:none';

export function renderLetter(letter: Letter): Mail {
  const { to, language, subject, sender, heading, highlight, paragraphs, link, footer } = letter;
  const text = [heading, highlight, ...paragraphs, link && `${link.label}: ${link.url}`, footer, sender];
  const html = `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px 12px;background:#FCFAFB;color:#21161D;font:16px/1.5 Raleway,Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:auto;border:1px solid #E9E4E7;border-radius:16px;background:#FFFFFF;overflow:hidden">
<div style="padding:20px 24px;background:#86305F;color:#FFFFFF;font-weight:700">${escapeHtml(sender)}</div>
<div style="padding:24px 24px 8px">
<h1 style="margin:0 0 16px;font-size:24px">${escapeHtml(heading)}</h1>
${highlight ? paragraph(highlight, HIGHLIGHT) : ''}
${paragraphs.map((line) => paragraph(line)).join('\n')}
${link ? `<a href="${escapeHtml(link.url)}" style="${BUTTON}">${escapeHtml(link.label)}</a>` : ''}
${paragraph(footer, 'color:#665F64;font-size:14px')}
</div>
</div>
</body>
</html>`;
  return { to, subject, text: text.filter(Boolean).join('\n\n'), html };
}
