title: {fr: Doro alicha, en: Doro alicha}
aliases: [alicha doro wat]
summary:
  fr: Poulet doux au gingembre et au basilic, préparé aux fêtes pour les enfants et les anciens.
  en: Mild chicken with ginger and basil, made at feasts for children and elders.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
occasions: [christmas, easter]
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Doro alicha, en: Doro alicha}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: onion gold, toppings: [drumstick], finish: herbs}
ingredients:
  - 800 g chicken_thigh | sans la peau | skinned
  - 0.5 lemon
  - 5 onion | mixés | blended
  - 2 tbsp niter_kibbeh
  - 30 g ginger | râpé | grated
  - 4 clove garlic | pilé | crushed
  - 0.5 tsp turmeric
  - 300 ml water
  - 3 sprig basil | à la place du besobela | in place of besobela
  - 6 injera for_starch
  - salt
steps:
  - fr: Piquez les cuisses de poulet, salez-les, arrosez-les du jus du citron et gardez-les au frais.
    en: Prick the chicken thighs, sprinkle them with the lemon juice and salt and keep in the fridge.
  - fr: Faites réduire les oignons de moitié à feu doux, 20 min, puis ajoutez le niter kibbeh, le gingembre, l’ail et le curcuma.
    en: Reduce the onions by half over low heat, 20 min, then add the niter kibbeh, ginger, garlic and turmeric.
  - fr: Enfouissez-y le poulet, versez l’eau et laissez cuire à couvert 40 min à feu doux ; piqué à l’os, il doit rendre un jus clair.
    en: Bury the chicken in them, add the water and cook, covered, for 40 min over low heat; pierced to the bone, its juices should run clear.
  - fr: Laissez infuser le basilic 3 min hors du feu.
    en: Steep the basil in it off the heat for 3 min.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
