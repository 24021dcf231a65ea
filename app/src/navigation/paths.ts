/** `CertificateDetail` is at `app/certificate-detail`. The prefix keeps screens clear of the API's paths. */
export function pathOf(route: string): string {
  return route === 'Home' ? '' : `app/${route.replace(/(?<=.)[A-Z]/g, '-$&').toLowerCase()}`;
}
