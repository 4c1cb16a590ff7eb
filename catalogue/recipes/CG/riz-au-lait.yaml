title: {fr: Bouillie de riz au lait, en: Morning rice and milk}
summary:
  fr: Riz très cuit, allongé de lait concentré et de muscade, que les mamans vendent au gobelet dès l’aube.
  en: Very soft rice loosened with condensed milk and nutmeg, sold by the mug from daybreak.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
goes_with: [cg-beignets-banane]
art: {vessel: clay, plating: pool, base: porridge white, finish: spice}
ingredients:
  - 180 g broken_rice
  - 1.3 l water
  - 160 g condensed_milk
  - 1 pinch nutmeg
steps:
  - fr: Versez le riz brisé, sans le rincer, dans l’eau bouillante et laissez-le éclater 25 min à feu doux.
    en: Pour the broken rice, unrinsed, into the boiling water and let it burst for 25 min over low heat.
  - fr: Ajoutez le lait concentré et tournez 5 min. La bouillie doit pouvoir se boire.
    en: Add the condensed milk and stir for 5 min. The porridge should be drinkable.
  - fr: Râpez la muscade sur chaque bol.
    en: Grate the nutmeg over each bowl.
