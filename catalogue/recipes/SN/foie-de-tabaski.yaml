title: {fr: Foie grillé de la Tabaski, en: Tabaski grilled liver}
summary:
  fr: Le foie du mouton, premier morceau grillé le matin de la fête et mangé dans du pain.
  en: The sheep’s liver, the first cut grilled on the morning of the feast, eaten in bread.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
occasions: [eid_adha]
keeps: 0
goes_with: [sn-sauce-oignon]
starch: {side: sn-pain, dish: {fr: Foie grillé de la Tabaski, en: Tabaski grilled liver}, alternatives: [ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, toppings: [meat dark_brown, onion caramel, lime]}
ingredients:
  - 500 g lamb_liver | en tranches épaisses | thickly sliced
  - 0.5 tsp black_pepper
  - 2 tbsp vegetable_oil
  - 2 onion | en rondelles | in rings
  - 1 tbsp mustard
  - 1 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Retirez la fine peau du foie, salez, poivrez et huilez-le légèrement.
    en: Peel the membrane off the liver, season with salt and pepper and brush with a little of the oil.
  - fr: Grillez-le 3 min par face sur des braises ou une poêle-gril, puis coupez-le en bouchées.
    en: Grill it over embers or on a griddle for 3 min a side, then cut into bite-sized pieces.
  - fr: Faites sauter les oignons 6 min dans le reste d’huile. Ajoutez la moutarde, le jus du citron vert et le foie, et remuez 3 min, jusqu’à ce qu’il soit cuit à cœur.
    en: Fry the onions in the remaining oil for 6 min. Add the mustard, lime juice and liver, and stir for 3 min, until cooked through.
  - fr: Servez tout de suite, avant que le foie ne durcisse.
    en: Serve at once, before the liver toughens.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
