title: {fr: Kaklo, en: Kaklo}
aliases: [kakro]
summary:
  fr: Boulettes frites de plantain noir et de pâte de maïs fermentée, relevées au gingembre, vendues à midi.
  en: Fried balls of black plantain and fermented corn dough, hot with ginger, sold at midday.
type: snack
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [fritter dark_brown]}
ingredients:
  - 3 ripe_plantain | très molles | very soft
  - 120 g fermented_maize_dough
  - 25 g ginger
  - 3 dried_chilli optional
  - 2 cloves
  - 500 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Écrasez au mortier le gingembre, les piments, les clous de girofle et du sel, puis les plantains pelés.
    en: Grind the ginger, dried chillies, cloves and salt in a mortar, then the peeled plantains.
  - fr: Émiettez-y la pâte de maïs et mélangez jusqu’à ne plus voir de blanc.
    en: Crumble in the maize dough and mix until no white shows.
  - fr: Poussez des cuillerées dans l’huile à 165 °C et laissez-les prendre une teinte acajou, environ 6 min par fournée. Égouttez bien.
    en: Push spoonfuls into the oil at 165 °C and let them turn mahogany, about 6 min per batch. Drain well.
