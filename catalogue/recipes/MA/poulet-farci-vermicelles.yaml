title: {fr: Poulet farci aux vermicelles, en: Chicken stuffed with vermicelli}
aliases: [djaj maamar, دجاج معمر]
summary:
  fr: Poulet rôti des invitations, rempli de vermicelles relevés d’olives, de foie et de citron confit.
  en: A roast chicken for guests, filled with vermicelli sharpened with olives, liver and preserved lemon.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 135
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
goes_with: [ma-zaalouk, ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Poulet farci aux vermicelles, en: Chicken stuffed with vermicelli}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: plate, plating: crown, base: noodles orange, toppings: [whole_chicken, olive, lime yellow]}
ingredients:
  - 1.7 kg chicken | entier | whole
  - 200 g rice_vermicelli
  - 150 g chicken_liver | en dés | diced
  - 80 g green_olives optional | en rondelles | sliced
  - 1 preserved_lemon | haché | chopped
  - 2 onion | émincés | sliced
  - 4 clove garlic
  - 1 bunch fresh_coriander
  - 2 tsp ground_ginger
  - 2 tsp paprika
  - 1 tsp harissa optional
  - 3 tbsp olive_oil
  - 300 ml water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Mixez l’ail, la coriandre, le gingembre, le paprika, l’huile et du sel. Massez le poulet avec la moitié.
    en: Blend the garlic, coriander, ginger, paprika, oil and salt. Massage the chicken with half.
  - fr: Faites sauter les foies 5 min dans l’autre moitié. Ajoutez les vermicelles de riz ébouillantés 2 min, les olives, le citron confit et la harissa.
    en: Sauté the livers in the other half for 5 min. Add the rice vermicelli, scalded for 2 min, the olives, preserved lemon and harissa.
  - fr: Farcissez le poulet sans tasser et fermez-le avec des piques ; enveloppez le surplus de farce en papillote.
    en: Stuff the chicken loosely and pin it shut; wrap any spare stuffing in foil.
  - fr: Posez le poulet sur les oignons dans un plat à four, versez l’eau, couvrez et enfournez 1 h 10 à 190 °C (four préchauffé).
    en: Set the chicken on the onions in a roasting tin, add the water, cover and bake in a preheated oven at 190 °C for 1 h 10.
  - fr: "Découvrez, ajoutez la papillote et laissez dorer 30 min : le jus doit être clair et la farce brûlante à cœur. Découpez le poulet."
    en: Uncover, add the foil parcel and brown for 30 min; the juices must run clear and the stuffing be piping hot inside. Carve the chicken.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
