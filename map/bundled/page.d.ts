/** The map's page, with its script, styles and font inside it. */
declare const html: string;
export default html;
