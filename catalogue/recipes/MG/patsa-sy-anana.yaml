title: {fr: Bouillon de brèdes aux patsa, en: Greens broth with dried shrimp}
aliases: [anana sy patsa, ro patsa]
summary:
  fr: Morelle et minuscules crevettes séchées en bouillon léger, servis le soir et aux mères qui allaitent.
  en: Nightshade greens and tiny dried shrimp in a light broth, served at supper and to nursing mothers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Bouillon de brèdes aux patsa, en: Greens broth with dried shrimp}, alternatives: [mg-vary-mena]}
art: {vessel: calabash, plating: beside, base: rice, sauce: clear green, toppings: [leaves, prawn pink]}
ingredients:
  - 400 g nightshade_leaves | anamamy | anamamy
  - 50 g dried_shrimp
  - 1 tomato
  - 1 onion
  - 1 tbsp vegetable_oil
  - 700 ml water | pour le bouillon | for the broth
  - 360 g rice for_starch
  - salt
steps:
  - fr: Rincez les crevettes séchées et faites-les crépiter 3 min dans l’huile avec l’oignon et la tomate coupés fin.
    en: Rinse the dried shrimp and let them crackle in the oil for 3 min with the finely cut onion and tomato.
  - fr: Ajoutez l’eau et, quand elle bout, les feuilles de morelle sans tiges ni baies. Salez et cuisez 15 min.
    en: Add the water and, once it boils, the nightshade leaves with no stalks or berries. Season and cook for 15 min.
  - fr: Pendant ce temps, laissez le riz cuire 18 min sous son couvercle, dans une fois et demie son volume d’eau.
    en: Meanwhile, let the rice cook under its lid for 18 min in one and a half times its volume of water.
    for_starch: true
  - fr: Servez les brèdes dans l’assiette et le bouillon dans un bol, à boire en mangeant.
    en: Serve the greens on the plate and the broth in a bowl, to sip as you eat.
