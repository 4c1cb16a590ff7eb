title: {fr: Bushera, en: Bushera}
aliases: [obushera]
summary:
  fr: Boisson de sorgho du Kigezi, ici douce et non fermentée, offerte fraîche aux visiteurs.
  en: The sorghum drink of Kigezi, here sweet and unfermented, offered cool to visitors.
type: drink
servings: 6
minutes: 150
frequency: regional
keeps: 3
art: {vessel: calabash, plating: pool, sauce: frothy brown}
ingredients:
  - 140 g sorghum_flour | maltée si possible | malted if possible
  - 1.7 l water
  - 4 tbsp honey
steps:
  - fr: Mouillez la farine de sorgho d’un peu d’eau, puis ébouillantez-la avec le reste en remuant.
    en: Wet the sorghum flour with a little of the water, then scald it with the rest, stirring.
  - fr: Faites frémir 15 min, jusqu’à ce que le liquide voile la cuillère.
    en: Simmer for 15 min, until the liquid films the spoon.
  - fr: Refroidissez la casserole dans l’évier, ajoutez le miel et réfrigérez 2 h. Agitez avant de verser.
    en: Cool the pan in the sink, add the honey and refrigerate for 2 h. Shake before pouring.
