title: {fr: Carpe frite, en: Chadian fried tilapia}
summary:
  fr: La « carpe », un tilapia piqué d’ail, fariné et frit entier, servi sur un plateau avec oignons crus et pain à N’Djamena.
  en: The local “carp”, a tilapia spiked with garlic, floured and fried whole, served on a tray with raw onion and bread in N’Djamena.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
starch: {side: sn-pain, dish: {fr: Carpe frite, en: Chadian fried tilapia}, alternatives: [ci-riz-blanc, ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, toppings: [fish gold, tomato, onion, lime]}
ingredients:
  - 1.3 kg tilapia | petits, écaillés et vidés | small, scaled and gutted
  - 4 clove garlic
  - 4 tbsp wheat_flour
  - 0.5 tsp chilli_powder optional
  - 2 tomato
  - 1 onion
  - 2 lime
  - 1 baguette for_starch
  - 750 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Quadrillez les flancs des tilapias et glissez des éclats d’ail dans les entailles.
    en: Criss-cross the sides of the tilapia and push slivers of garlic into the cuts.
  - fr: Passez-les dans la farine mêlée de piment et de sel.
    en: Dredge them in the flour mixed with the chilli and salt.
  - fr: Faites-les frire dans l’huile à 180 °C, 5 min par face et par fournée, jusqu’à ce que les nageoires cassent. Égouttez bien.
    en: Fry in the oil at 180 °C for 5 min a side per batch, until the fins snap. Drain well.
  - fr: Entourez-les de tomates et d’oignon en rondelles et de citrons verts coupés.
    en: Surround with the sliced tomatoes and onion and the cut limes.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
