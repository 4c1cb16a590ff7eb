title: {fr: Mari-bi mafé, en: Mari-bi mafe}
aliases: [soupe de poulet au soumbala]
summary:
  fr: La soupe de poulet au soumbala du pays zarma, sombre et poivrée, servie ici avec du riz.
  en: The Zarma chicken soup with soumbala, dark and peppery, served here with rice.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: sometimes
occasions: [eid_fitr, iftar]
keeps: 3
freezes: true
goes_with: [ne-lemou-hari]
starch: {side: ci-riz-blanc, dish: {fr: Mari-bi mafé, en: Mari-bi mafe}, alternatives: [sn-pain, ng-tuwo-shinkafa]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear brown, toppings: [drumstick]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 45 g soumbala
  - 3 clove garlic
  - 15 g ginger
  - 1 tsp black_pepper
  - 2 onion | hachés | chopped
  - 1 tbsp peanut_oil
  - 1.1 l water | pour la soupe | for the soup
  - 1 scotch_bonnet optional
  - 340 g rice for_starch
  - salt
steps:
  - fr: Réduisez en pâte, au mortier, le soumbala, l’ail, le gingembre et le poivre.
    en: Pound the locust beans, garlic, ginger and pepper to a paste in a mortar.
  - fr: Faites raidir le poulet salé et les oignons 10 min dans l’huile, puis enrobez-les des deux tiers de cette pâte.
    en: Seal the salted chicken with the onions in the oil for 10 min, then coat with two thirds of the paste.
  - fr: Ajoutez l’eau et le piment entier et laissez frémir 40 min à demi couvert, jusqu’à ce que la chair se détache de l’os.
    en: Add the water and whole Scotch bonnet and simmer half covered for 40 min, until the meat loosens from the bone.
  - fr: Pendant ce temps, cuisez le riz rincé dans deux fois son volume d’eau salée, 18 min à l’étouffée.
    en: Meanwhile, cook the rinsed rice in twice its volume of salted water, tightly covered, for 18 min.
    for_starch: true
  - fr: Délayez le reste de la pâte dans la soupe, faites bouillir 5 min et retirez le piment.
    en: Stir the remaining paste into the soup, boil for 5 min and remove the chilli.
