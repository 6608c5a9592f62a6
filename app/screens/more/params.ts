export type MoreParams = {
  More: undefined;
  EditProfile: undefined;
};
