title: {fr: Poutou, en: Poutou}
aliases: [putu comorien]
summary:
  fr: Le condiment cru au piment et au citron vert, posé sur la natte à chaque repas comorien.
  en: The raw chilli and lime relish set on the mat at every Comorian meal.
type: side
servings: 6
minutes: 10
frequency: everyday
keeps: 2
art: {vessel: calabash, plating: pool, sauce: minced red, toppings: [chilli, lime]}
ingredients:
  - 6 bird_chilli
  - 2 tomato
  - 1 onion
  - 1 lime
  - salt
steps:
  - fr: Équeutez les piments et réduisez-les en pâte au mortier avec du sel, sans les toucher des doigts.
    en: Stem the chillies and grind them to a paste in a mortar with salt, keeping your fingers off them.
  - fr: Ajoutez l’oignon puis les tomates, hachés, et pilez en gardant de la mâche.
    en: Add the onion and then the tomatoes, both chopped, and pound, keeping some texture.
  - fr: Mouillez du jus de citron vert et servez par très petites quantités.
    en: Sprinkle with the lime juice and serve in very small amounts.
