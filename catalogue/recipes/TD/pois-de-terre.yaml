title: {fr: Pois de terre au sésame, en: Bambara beans with sesame}
aliases: [voandzou au sésame]
summary:
  fr: Pois de terre bouillis et roulés dans le sésame pilé, le repas des travaux des champs en pays sara.
  en: Bambara beans boiled and rolled in pounded sesame, the meal for field work in Sara country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
advance:
  hours: 12
  fr: Faites tremper les pois bambara, très durs, dans trois fois leur volume d’eau.
  en: Soak the Bambara beans, which are very hard, in three times their volume of water.
art: {vessel: calabash, plating: pool, base: beans tan, toppings: [onion], finish: sesame}
ingredients:
  - 400 g bambara_beans
  - 50 g sesame_seeds
  - 1 onion
  - 1 tbsp vegetable_oil
  - 0.5 tsp chilli_powder
  - salt
steps:
  - fr: Renouvelez l’eau des pois bambara, faites-les bouillir vivement 10 min, puis cuisez 1 h 30, jusqu’à ce qu’ils soient farineux.
    en: Give the Bambara beans fresh water, boil briskly for 10 min, then cook for 1 h 30, until floury.
  - fr: Pendant ce temps, grillez le sésame 4 min et pilez-le avec le piment et du sel. Dorez l’oignon 8 min dans l’huile.
    en: Meanwhile, toast the sesame for 4 min and pound it with the chilli and salt. Brown the onion in the oil for 8 min.
  - fr: Ne gardez qu’un fond d’eau dans les pois, ajoutez le sésame et remuez 5 min pour les enrober.
    en: Leave only a little water with the beans, add the sesame and stir for 5 min to coat them.
  - fr: Versez dans une calebasse et garnissez de l’oignon.
    en: Tip into a calabash and top with the onion.
