title: {fr: Beignets de manioc à la banane, en: Accra banana}
aliases: [accra cassava, beignets manioc]
summary:
  fr: Petites boules de manioc et de banane très mûre, croquantes puis élastiques, grignotées sur le chemin de l’école.
  en: Little balls of cassava and overripe banana, crisp then chewy, nibbled on the way to school.
type: snack
meals: [breakfast]
servings: 6
minutes: 50
frequency: sometimes
keeps: 0
goes_with: [cm-sauce-piment]
art: {vessel: basket, plating: pile, toppings: [fritter brown, banana]}
ingredients:
  - 700 g cassava_dough
  - 4 banana | très mûres | overripe
  - 0.5 tsp salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Tordez la pâte de manioc dans un torchon jusqu’à ce qu’elle s’émiette. Trop humide, elle éclaterait à la cuisson.
    en: Wring the cassava dough in a cloth until it crumbles. Left wet, it would burst in the pan.
  - fr: Pétrissez-la avec les bananes écrasées et le sel, puis roulez de petites billes.
    en: Knead it with the mashed bananas and salt, then roll into small balls.
  - fr: Faites-les frire dans l’huile à 165 °C, 8 min par fournée, jusqu’à ce qu’elles soient brunes et translucides au centre.
    en: Deep-fry in the oil at 165 °C for 8 min per batch, until brown outside and translucent in the middle.
  - fr: Laissez égoutter dans une passoire et mangez tiède.
    en: Drain in a colander and eat warm.
