title: {fr: Malkou, en: Malkou}
aliases: [soupe de pattes]
summary:
  fr: La soupe épicée de pattes et de tête des marchés nigériens, faite ici avec les seules pattes.
  en: The spiced trotter and head soup of Niger’s markets, made here with trotters alone.
type: soup
meals: [breakfast, dinner]
servings: 4
minutes: 220
frequency: sometimes
occasions: [eid_adha, iftar]
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Malkou, en: Malkou}, alternatives: [ci-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [meat, chilli]}
ingredients:
  - 6 sheep_trotters | nettoyés et fendus | cleaned and split
  - 2.5 l water
  - 3 onion | hachés | chopped
  - 2 tbsp tomato_paste
  - 4 clove garlic
  - 2 tsp ground_ginger
  - 4 cloves
  - 1 tsp black_pepper
  - 2 dried_chilli optional
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Ébouillantez les pieds de mouton 10 min, raclez-les et changez de marmite.
    en: Scald the sheep’s trotters for 10 min, scrape them and move to a clean pot.
  - fr: Mettez-les sur le feu avec l’eau et la moitié des oignons, pour 2 h 45 de petits bouillons sous un couvercle.
    en: Put them on with the water and half the onions, to bubble gently under a lid for 2 h 45.
  - fr: Pilez l’ail, le gingembre, les clous de girofle, le poivre et les piments. Ajoutez-les avec le concentré de tomate, les derniers oignons et du sel.
    en: Pound the garlic, ginger, cloves, pepper and chillies. Add them with the tomato purée, the last of the onions and salt.
  - fr: Faites réduire 30 min à découvert, jusqu’à ce que les os se séparent seuls. Servez dans des bols.
    en: Reduce uncovered for 30 min, until the bones come apart by themselves. Serve in bowls.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
