title: {fr: Pintade braisée, en: Grilled guinea fowl}
aliases: [kami]
summary:
  fr: Pintade ouverte à plat et grillée lentement, avec des patates douces sous la cendre, pour les soirs de fête.
  en: Guinea fowl opened flat and grilled slowly, with sweet potatoes from the ashes, for festive evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: rare
occasions: [eid_fitr, christmas]
keeps: 2
advance:
  hours: 4
  fr: Fendez la pintade par le dos et aplatissez-la. Frottez-la d’ail et de gingembre pilés, de vinaigre, de piment et de sel, et laissez-la au frais.
  en: Split the guinea fowl down the back and flatten it. Rub with the pounded garlic and ginger, the vinegar, chilli and salt, and refrigerate.
art: {vessel: board, plating: beside, base: tubers orange, toppings: [whole_chicken brown, onion]}
ingredients:
  - 1.2 kg guinea_fowl
  - 4 clove garlic
  - 25 g ginger
  - 2 tbsp vinegar
  - 0.5 tsp chilli_powder optional
  - 4 sweet_potato
  - 3 tbsp vegetable_oil
  - 2 red_onion | en anneaux | in rings
  - salt
steps:
  - fr: Enveloppez les patates douces d’aluminium et laissez-les 45 min au bord des braises ou au four préchauffé à 200 °C.
    en: Wrap the sweet potatoes in foil and leave them at the edge of the embers or in a preheated 200 °C oven for 45 min.
  - fr: Pendant ce temps, grillez la pintade 30 min côté os, loin du feu, en la badigeonnant souvent d’huile, car sa chair sèche vite.
    en: Meanwhile, grill the guinea fowl bone side down, well above the fire, for 30 min, brushing often with the oil, as it dries easily.
  - fr: Retournez-la et poursuivez 15 min, jusqu’à ce que la peau soit cuivrée et le jus de la cuisse clair.
    en: Turn it and cook for 15 min, until the skin is coppery and the thigh juices run clear.
  - fr: Découpez-la sur les oignons rouges, qui en recueillent le jus, et ouvrez les patates à côté.
    en: Chop it up over the red onions, which catch the juices, and split the sweet potatoes alongside.
