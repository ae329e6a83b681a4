import NodeXmlHttpRequest from 'xhr2';

/** Adds `FormData` bodies to xhr2. It reports no upload progress; a test emits that itself. */
export class MultipartXmlHttpRequest extends NodeXmlHttpRequest {
  static latestRequest: MultipartXmlHttpRequest;

  async send(formData: FormData) {
    MultipartXmlHttpRequest.latestRequest = this;
    const encodedBody = new Response(formData);
    this.setRequestHeader('Content-Type', encodedBody.headers.get('Content-Type'));
    NodeXmlHttpRequest.prototype.send.call(this, Buffer.from(await encodedBody.arrayBuffer()));
  }
}
