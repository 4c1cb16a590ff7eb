title: {fr: "Amala, ewedu et gbegiri", en: Amala with ewedu and gbegiri}
aliases: [abula, amala, ewedu, gbegiri]
summary:
  fr: Pâte d’igname brune sous trois sauces, verte, jaune et rouge, la fierté des cantines d’Ibadan.
  en: Dark yam swallow under three soups, green, yellow and red, the pride of Ibadan’s canteens.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-amala, dish: {fr: Ewedu et gbegiri, en: Ewedu and gbegiri}, alternatives: [ng-eba, ng-poundo, ng-pounded-yam, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: enamel, plating: beside, base: ball dark_brown, sauce: smooth gold red, toppings: [meat, leaves]}
ingredients:
  - 340 g yam_flour for_starch | brune (elubo) | brown (elubo)
  - 500 g goat | en morceaux | in pieces
  - 130 g black_eyed_peas
  - 200 g jute_leaves
  - 2 red_pepper
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 1 tbsp soumbala | iru | iru
  - salt
steps:
  - fr: Frottez le niébé dans l’eau pour ôter les peaux. Faites-le bouillir vivement 10 min, puis doucement 50 min, jusqu’à ce qu’il s’écrase.
    en: Rub the black-eyed beans in water to skin them. Boil hard for 10 min, then gently for 50 min, until they collapse.
  - fr: Pendant ce temps, cuisez la chèvre 1 h à l’eau salée, à couvert.
    en: Meanwhile, cook the goat in salted water, covered, for 1 h.
  - fr: Mixez poivrons, tomates, oignon et piment. Faites-les mijoter 20 min avec les trois quarts de l’huile de palme, la viande et un peu de son bouillon.
    en: Blend the red peppers, tomatoes, onion and Scotch bonnet. Simmer them for 20 min with three-quarters of the palm oil, the meat and a little of its broth.
  - fr: Mixez le niébé en crème coulante, ajoutez le reste d’huile, salez et faites frémir 5 min ; c’est le gbegiri.
    en: Blend the beans until smooth and pourable, add the rest of the oil, season and simmer for 5 min; this is the gbegiri.
  - fr: Pour l’ewedu, cuisez la corète 6 min à découvert dans très peu d’eau avec le soumbala et du sel, puis mixez par brèves impulsions. Les trois sauces se servent ensemble.
    en: For the ewedu, cook the jute leaves uncovered for 6 min in very little water with the locust beans and salt, then pulse briefly. The three soups are served together.
  - fr: Jetez la farine d’igname dans deux fois son volume d’eau bouillante et battez 5 min à feu doux, jusqu’à obtenir une pâte brune et souple. Nappez-la des sauces.
    en: Tip the yam flour into twice its volume of boiling water and beat over low heat for 5 min, until dark and supple. Ladle all the soups over it.
    for_starch: true
