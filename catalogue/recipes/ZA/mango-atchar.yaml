title: {fr: Atchar de mangue, en: Mango atchar}
aliases: [achaar, atjar]
summary:
  fr: Dés de mangue verte dans une huile épicée, le condiment du Limpopo que l’on met sur tout.
  en: Green mango chunks in spiced oil, the Limpopo relish that goes on everything.
type: side
servings: 8
minutes: 75
frequency: sometimes
keeps: 7
advance:
  hours: 24
  fr: Coupez les mangues vertes en dés avec leur peau, mêlez-les au sel et au vinaigre et réfrigérez.
  en: Dice the green mangoes with their skin, toss with the salt and vinegar and refrigerate.
art: {vessel: bowl, plating: pool, sauce: chunky rust orange, toppings: [fruit_cubes khaki, chilli]}
ingredients:
  - 3 green_mango
  - 2 tsp salt
  - 4 tbsp vinegar
  - 90 ml vegetable_oil
  - 2 tsp mustard_seeds
  - 1 tsp fenugreek | moulu | ground
  - 2 tsp chilli_powder
  - 1 tsp turmeric
steps:
  - fr: Égouttez les mangues et séchez-les dans un torchon.
    en: Drain the mangoes and dry them in a tea towel.
  - fr: Chauffez l’huile 2 min avec les graines de moutarde. Dès qu’elles sautent, éteignez et ajoutez le fenugrec, le piment et le curcuma.
    en: Heat the oil with the mustard seeds for 2 min. As soon as they pop, turn off and add the fenugreek, chilli powder and turmeric.
  - fr: Versez sur les fruits et attendez 1 h. Conservez au réfrigérateur, pas plus d’une semaine.
    en: Pour over the fruit and wait 1 h. Store in the fridge for no longer than a week.
