title: {fr: Agidi jollof, en: Agidi jollof}
summary:
  fr: Pâte de maïs fermenté marbrée de sauce tomate à la viande, vendue dans sa feuille le matin dans l’Est.
  en: Set corn pap marbled with meaty tomato stew, sold in its leaf on mornings in the East.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 70
frequency: regional
keeps: 2
art: {vessel: leaf, plating: pile, toppings: [square orange, parcel]}
ingredients:
  - 350 g fermented_maize_starch
  - 150 g minced_beef
  - 3 tomato
  - 0.5 onion
  - 0.5 scotch_bonnet optional
  - 1 tbsp vegetable_oil
  - 1 stock_cube
  - 700 ml water
  - 2 banana_leaf
steps:
  - fr: Rissolez le bœuf haché 5 min dans l’huile. Ajoutez les tomates, l’oignon et le piment mixés ainsi que le cube et faites réduire 12 min.
    en: Brown the minced beef in the oil for 5 min. Add the blended tomatoes, onion and Scotch bonnet and the stock cube and reduce for 12 min.
  - fr: Dans une autre casserole, dissolvez l’amidon de maïs fermenté dans l’eau froide et chauffez 10 min en tournant, jusqu’à ce que la cuillère y tienne.
    en: In another pan, dissolve the fermented maize starch in the cold water and heat for 10 min, stirring, until the spoon stands up.
  - fr: Incorporez la sauce en quelques tours et cuisez 3 min de plus.
    en: Fold in the stew with a few turns and cook for 3 min longer.
  - fr: Emballez par portions dans les feuilles de bananier et laissez figer 30 min. Mangez tiède.
    en: Wrap portions in the banana leaves and leave to set for 30 min. Eat warm.
