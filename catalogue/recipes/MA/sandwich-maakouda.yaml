title: {fr: Sandwich de maakouda, en: Maakouda sandwich}
aliases: [maaqouda, maqouda, معقودة]
summary:
  fr: Palets de pomme de terre frits dans une pâte jaune, écrasés dans du pain aux comptoirs de Fès et de Meknès.
  en: Potato cakes fried in yellow batter and squashed into bread at counters in Fez and Meknes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: enamel, plating: pile, sauce: smooth red, toppings: [patty gold, bread_slice]}
ingredients:
  - 750 g potato
  - 3 clove garlic | écrasé | crushed
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 2 tsp cumin
  - 90 g wheat_flour
  - 0.5 tsp turmeric
  - 130 ml water
  - 500 ml vegetable_oil for_frying
  - 2 tomato | râpées | grated
  - 2 tsp harissa optional
  - 350 g round_bread
  - 0.75 tsp salt
steps:
  - fr: Cuisez les pommes de terre 25 min dans leur peau. Pelez-les et écrasez-les avec l’ail, la coriandre, le cumin et le sel.
    en: Boil the potatoes in their skins for 25 min. Peel and mash with the garlic, coriander, cumin and salt.
  - fr: Façonnez des palets épais d’un doigt et laissez-les raffermir 15 min. Fouettez la farine, le curcuma et l’eau en pâte coulante.
    en: Shape finger-thick cakes and let them firm up for 15 min. Whisk the flour, turmeric and water to a runny batter.
  - fr: Trempez-y les palets et faites-les frire 2 min par face et par fournée dans l’huile à 180 °C, jusqu’à ce qu’ils croustillent. Égouttez bien.
    en: Dip the cakes in it and fry in the oil at 180 °C for 2 min a side per batch, until crisp. Drain well.
  - fr: Écrasez-les dans le pain et arrosez des tomates mêlées à la harissa.
    en: Squash them into the bread and douse with the tomatoes mixed with the harissa.
