title: {fr: Boules de sésame au miel, en: Sesame and honey balls}
summary:
  fr: Sésame grillé lié au miel, proposé aux fenêtres des cars à chaque péage.
  en: Toasted sesame bound with honey, held up to coach windows at every toll.
type: dessert
servings: 10
minutes: 35
frequency: sometimes
keeps: 7
art: {vessel: calabash, plating: pile, toppings: [fritter tan], finish: sesame}
ingredients:
  - 250 g sesame_seeds
  - 80 g honey
  - 80 g sugar
  - 1 pinch salt
steps:
  - fr: Faites sauter le sésame 5 min à sec, jusqu’à ce qu’un grain s’écrase sous l’ongle. Versez-le dans un bol.
    en: Toss the sesame in a dry pan for 5 min, until a seed crushes under a fingernail. Tip into a bowl.
  - fr: Faites bouillir le miel, le sucre et le sel 4 min ; une goutte doit durcir dans l’eau froide.
    en: Boil the honey, sugar and salt for 4 min; a drop should harden in cold water.
  - fr: Mêlez-y le sésame et patientez 6 min hors du feu.
    en: Stir in the sesame and wait 6 min off the heat.
  - fr: Quand la masse n’est plus brûlante, façonnez de petites boules avec les mains mouillées.
    en: Once the mixture is no longer scalding, shape small balls with wet hands.
