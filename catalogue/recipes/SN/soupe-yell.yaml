title: {fr: Soupe yell, en: Cow foot soup (yell)}
aliases: [soupou yell, suppu yeel, soupe de pied de bœuf]
summary:
  fr: Bouillon gélatineux et poivré de pied de bœuf, servi le soir et offert aux jeunes accouchées.
  en: A sticky, peppery cow foot broth, served in the evening and brought to new mothers.
type: soup
meals: [dinner]
servings: 4
minutes: 230
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [sn-sauce-kaani]
starch: {side: sn-pain, dish: {fr: Soupe yell, en: Cow foot soup (yell)}, alternatives: [et-dabo]}
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [meat beige, carrot, potato], finish: herbs}
ingredients:
  - 1 kg cow_foot | nettoyé, en tronçons | cleaned and chopped
  - 2 onion | hachés | chopped
  - 4 clove garlic
  - 2 bay_leaf
  - 1 leek
  - 2 carrot
  - 1 turnip
  - 3 potato
  - 1.5 tsp black_pepper
  - 1 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Blanchissez le pied de bœuf 10 min, jetez l’eau et rincez les morceaux.
    en: Blanch the cow foot for 10 min, throw away the water and rinse the pieces.
  - fr: Recouvrez-le largement d’eau fraîche, avec les oignons, l’ail et le laurier. Laissez frémir 3 h à couvert, en complétant le niveau, jusqu’à ce que la chair quitte l’os.
    en: Cover it well with fresh water and add the onions, garlic and bay leaves. Simmer, covered, for 3 h, topping up, until the meat leaves the bone.
  - fr: Dégraissez, puis ajoutez le poireau, les carottes, le navet et les pommes de terre en morceaux, le poivre et du sel. Cuisez 30 min.
    en: Skim off the fat, then add the leek, carrots, turnip and potatoes in pieces, with the pepper and salt. Cook for 30 min.
  - fr: Servez très chaud dans des bols, avec le citron vert.
    en: Serve very hot in bowls, with the lime.
  - fr: Présentez la baguette à côté, à tremper.
    en: Serve the baguette alongside, for dipping.
    for_starch: true
