title: {fr: Sardines mariées, en: Married sardines}
aliases: [sardine mzawej, sardines farcies à la chermoula, سردين مزوج, سردين مقلي]
summary:
  fr: Des sardines unies deux à deux par de la chermoula puis frites, le déjeuner de rue des médinas.
  en: Sardines joined in pairs with chermoula and fried, the street lunch of the medinas.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 1
goes_with: [ma-salade-marocaine, ma-taktouka, ma-zaalouk]
starch: {side: ma-pain-rond, dish: {fr: Sardines mariées, en: Married sardines}, alternatives: [dz-baguette, ma-frites]}
art: {vessel: enamel, plating: pile, toppings: [small_fish gold, lime yellow, bread_slice]}
ingredients:
  - 900 g sardine
  - 1 bunch fresh_coriander | hachée fin | finely chopped
  - 4 clove garlic | écrasé | crushed
  - 1 tbsp paprika
  - 2 tsp cumin
  - 2 lemon
  - 80 g wheat_flour
  - 400 ml vegetable_oil for_frying
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Écaillez, étêtez et videz les sardines, ouvrez-les par le ventre et tirez l’arête en gardant les filets attachés. Rincez et séchez.
    en: Scale and gut the sardines, remove the heads, open them along the belly and pull out the bone, keeping the fillets joined. Rinse and dry.
  - fr: Faites une pâte épaisse de coriandre, d’ail, de paprika, de cumin, de sel et du jus de la moitié des citrons.
    en: Make a thick paste of the coriander, garlic, paprika, cumin, salt and the juice of half the lemons.
  - fr: Tartinez-en la chair, collez les sardines par paires, peau dehors, et passez-les dans la farine.
    en: Spread it on the flesh, press the sardines together in pairs, skin out, and dip them in the flour.
  - fr: Faites-les frire 3 min par face et par fournée dans l’huile à 180 °C. Servez-les croustillantes, avec le reste des citrons.
    en: Fry in the oil at 180 °C for 3 min a side per batch. Serve them crisp, with the remaining lemons.
  - fr: Glissez-les dans le pain.
    en: Tuck them into the bread.
    for_starch: true
