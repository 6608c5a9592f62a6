/** The map's page, with its script, styles and font inside it. */
declare const page: { html: string };
export default page;
