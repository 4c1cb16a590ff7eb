title: {fr: Doèvi dessi, en: Doèvi dessi}
aliases: [dowèvi dessi, sauce aux anchois]
summary:
  fr: Anchois frais à peine mijotés à l’huile rouge, avec du gari ébouillanté, le dîner des jours de bonne pêche.
  en: Fresh anchovies barely simmered in red oil, with scalded gari, dinner on days of a good catch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 2
starch: {side: ng-eba, dish: {fr: Doèvi dessi, en: Doèvi dessi}, alternatives: [tg-akoume-nature, bj-akassa-nature]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: chunky red orange, toppings: [small_fish, chilli green]}
ingredients:
  - 500 g whitebait | anchois frais, achetés vidés | fresh anchovies, bought gutted
  - 4 tomato | écrasées | crushed
  - 1 onion | émincé | sliced
  - 10 g ginger | râpé | grated
  - 2 green_chilli optional
  - 2 tbsp palm_oil
  - 280 g gari for_starch
  - 600 ml water for_starch
  - salt
steps:
  - fr: Faites bouillonner tomates, oignon, gingembre et piments 8 min dans l’huile de palme, avec du sel.
    en: Let the tomatoes, onion, ginger and chillies bubble in the palm oil for 8 min, with salt.
  - fr: Rincez les anchois frais, étalez-les sur la sauce et cuisez à couvert 6 min à feu doux.
    en: Rinse the fresh anchovies, spread them over the sauce and cook, covered, for 6 min on low.
  - fr: Pendant ce temps, faites bouillir l’eau, versez-y le gari et remuez jusqu’à ce qu’il forme une boule, à servir à côté de la sauce.
    en: Meanwhile, boil the water, pour in the gari and stir until it forms a ball, to serve beside the sauce.
    for_starch: true
  - fr: Faites glisser les poissons dans les assiettes, sans les briser.
    en: Slide the fish on to the plates without breaking them.
