title: {fr: Soupe chinoise de Tamatave, en: Tamatave noodle soup}
aliases: [lasopy sinoa]
summary:
  fr: Grand bol de nouilles, de poulet et d’œuf dans un bouillon au gingembre, du matin au soir à Toamasina.
  en: A big bowl of noodles, chicken and egg in ginger broth, eaten from morning to night in Toamasina.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, base: noodles, sauce: clear gold, toppings: [egg, meat cream, leaves], finish: herbs}
ingredients:
  - 400 g chicken_thigh
  - 260 g egg_noodles
  - 2 egg
  - 200 g pak_choi
  - 25 g ginger
  - 4 spring_onion
  - 2 tbsp soy_sauce
  - 2 l water
  - salt
steps:
  - fr: Laissez frémir le poulet 40 min dans l’eau avec le gingembre écrasé et le blanc des oignons verts, jusqu’à ce que son jus soit clair. Désossez-le et filtrez le bouillon.
    en: Simmer the chicken in the water for 40 min with the bruised ginger and the whites of the spring onions, until its juices run clear. Bone it and strain the broth.
  - fr: Pendant ce temps, cuisez les œufs 9 min et, à part, les nouilles 4 min.
    en: Meanwhile, boil the eggs for 9 min and, separately, the noodles for 4 min.
  - fr: Assaisonnez le bouillon de sauce soja et de sel et plongez-y le pak-choï 2 min.
    en: Season the broth with the soy sauce and salt and plunge in the pak choi for 2 min.
  - fr: Répartissez nouilles, poulet et œufs dans les bols, inondez de bouillon et semez le vert des oignons.
    en: Share noodles, chicken and eggs among bowls, flood with broth and scatter with the onion greens.
