title: {fr: Tajine de poulet au fenouil, en: Chicken and fennel tagine}
aliases: [djaj bel besbas, tajine besbas, طاجين البسباس]
summary:
  fr: Poulet et bulbes de fenouil braisés au citron confit, un plat doux des midis de fin d’hiver.
  en: Chicken and fennel bulbs braised with preserved lemon, a gentle late-winter lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-khizou-mchermel]
starch: {side: ma-pain-rond, dish: {fr: Tajine de poulet au fenouil, en: Chicken and fennel tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: clear yellow, toppings: [drumstick, cabbage cream, olive purple]}
ingredients:
  - 800 g chicken | en morceaux | in pieces
  - 3 fennel | en quartiers | quartered
  - 1 onion | émincé | sliced
  - 2 clove garlic | haché | chopped
  - 0.5 preserved_lemon
  - 1 tsp ground_ginger
  - 1 tsp turmeric
  - 2 tbsp olive_oil
  - 250 ml water
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Colorez le poulet côté peau 8 min dans l’huile, puis ajoutez l’oignon, l’ail, le gingembre, le curcuma et un peu de sel.
    en: Brown the chicken skin side down in the oil for 8 min, then add the onion, garlic, ginger, turmeric and a little salt.
  - fr: Ôtez les fils des côtes dures du fenouil, gardez ses pluches et calez les quartiers entre les morceaux de poulet.
    en: String the tough outer layers of the fennel, keep its fronds and wedge the quarters between the chicken pieces.
  - fr: "Versez l’eau, couvrez et braisez 40 min à feu doux : le fenouil doit être fondant et le jus du poulet clair."
    en: Add the water, cover and braise over low heat for 40 min; the fennel should be melting and the chicken juices clear.
  - fr: Ajoutez le citron confit en lamelles, réduisez 8 min et parsemez des pluches.
    en: Add the preserved lemon in slivers, reduce for 8 min and scatter with the fronds.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
