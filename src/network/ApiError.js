/** A failed request. `code` is the server's error code, or `network` or `timeout`. */
export default class ApiError extends Error {
  constructor({ code, detail, fields, status, retryAfterSeconds }) {
    super(detail ?? code);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
