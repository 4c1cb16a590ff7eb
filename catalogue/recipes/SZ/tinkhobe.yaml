title: {fr: Tinkhobe, en: Tinkhobe}
summary:
  fr: Grains de maïs entiers bouillis, que l’on picore à la main entre deux travaux.
  en: Whole boiled maize kernels, eaten by the handful between chores.
type: snack
servings: 6
minutes: 160
frequency: sometimes
keeps: 3
advance:
  hours: 12
  fr: Vannez le maïs sec, lavez-le et faites-le tremper.
  en: Winnow the dried maize, wash it and leave it to soak.
art: {vessel: clay, plating: pool, base: beans cream}
ingredients:
  - 320 g dried_maize
  - 2 l water
  - salt
steps:
  - fr: Mettez le maïs égoutté dans l’eau et portez à ébullition.
    en: Put the drained maize in the water and bring to the boil.
  - fr: Laissez cuire 2 h 20 à couvert, jusqu’à ce que les grains se fendent et se mâchent sans peine.
    en: Cook covered for 2 h 20, until the kernels split and chew easily.
  - fr: Salez, faites évaporer le reste du liquide 10 min et servez tiède.
    en: Season, boil off the remaining liquid for 10 min and serve warm.
