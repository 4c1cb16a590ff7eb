title: {fr: Mèni-mèniyong, en: Meni-meniyong}
aliases: [bènè, croquant au sésame]
summary:
  fr: Bâtonnets croquants de sésame au miel, la sucrerie des jours de marché.
  en: Crunchy sticks of sesame and honey, the sweet of market days.
type: dessert
servings: 8
minutes: 40
frequency: sometimes
keeps: 7
art: {vessel: board, plating: pile, toppings: [square gold], finish: sesame}
ingredients:
  - 160 g sesame_seeds
  - 170 g honey
  - 25 g butter
steps:
  - fr: Faites sauter le sésame à sec 5 min, jusqu’à ce qu’il crépite et embaume.
    en: Toss the sesame in a dry pan for 5 min, until it crackles and smells toasty.
  - fr: Faites bouillir le miel et le beurre 6 min à feu moyen ; une goutte doit durcir dans l’eau froide.
    en: Boil the honey and butter over medium heat for 6 min; a drop should harden in cold water.
  - fr: Mêlez-y les graines et étalez en couche mince sur du papier cuisson. Coupez en bâtonnets après 8 min, puis laissez durcir.
    en: Stir in the seeds and spread thinly on baking paper. Cut into sticks after 8 min, then leave to harden.
