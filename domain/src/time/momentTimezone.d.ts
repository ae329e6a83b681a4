declare module 'moment-timezone/builds/moment-timezone-with-data-10-year-range' {
  import moment from 'moment-timezone';
  export default moment;
}
