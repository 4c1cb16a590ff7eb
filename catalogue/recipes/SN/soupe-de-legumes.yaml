title: {fr: Soupe de légumes du ndogou, en: Ndogou vegetable soup}
summary:
  fr: Potage mouliné aux vermicelles, pris avec du pain à la rupture du jeûne.
  en: A puréed soup with vermicelli, taken with bread when the fast is broken.
type: soup
meals: [dinner]
servings: 4
minutes: 40
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Soupe de légumes du ndogou, en: Ndogou vegetable soup}, alternatives: [et-dabo]}
art: {vessel: bowl, plating: pool, sauce: smooth orange, toppings: [bread_slice], finish: herbs}
ingredients:
  - 3 carrot
  - 2 potato
  - 1 turnip
  - 1 leek
  - 250 g pumpkin
  - 1.3 l water
  - 60 g vermicelli
  - 20 g butter
  - 0.5 tsp black_pepper
  - 1 baguette for_starch
  - salt
steps:
  - fr: Portez l’eau salée à ébullition tandis que vous coupez menu les carottes, les pommes de terre, le navet, le poireau et le potiron.
    en: Bring the salted water to the boil while you chop the carrots, potatoes, turnip, leek and pumpkin small.
  - fr: Cuisez-les 15 min à couvert sur feu moyen, jusqu’à ce qu’ils soient tendres, puis mixez-les finement avec leur eau.
    en: Cook them, covered, over medium heat for 15 min, until tender, then blend smooth with their water.
  - fr: Ajoutez les vermicelles et laissez frémir 4 min en remuant.
    en: Add the vermicelli and simmer for 4 min, stirring.
  - fr: Faites-y fondre le beurre et poivrez.
    en: Melt in the butter and add the pepper.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
