export type BadgeParams = {
  Badge: undefined;
};
