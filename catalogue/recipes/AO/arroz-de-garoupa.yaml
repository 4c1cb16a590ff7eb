title: {fr: Arroz de garoupa da Ilha, en: Arroz de garoupa da Ilha}
aliases: [arroz da Ilha]
summary:
  fr: Riz juteux au mérou et aux crevettes, teinté d’huile de palme, servi le dimanche face à la baie de Luanda.
  en: Soupy rice with grouper and prawns, tinted with palm oil, served on Sundays facing Luanda bay.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: rare
keeps: 1
art: {vessel: pot, plating: crown, base: rice orange, toppings: [fish_steak, prawn, pepper green], finish: herbs}
ingredients:
  - 500 g grouper
  - 300 g prawns
  - 300 g short_grain_rice
  - 3 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 1 green_pepper | émincé | sliced
  - 1 bird_chilli optional
  - 3 tbsp palm_oil
  - 8 sprig fresh_coriander
  - 1.2 l water
  - salt
steps:
  - fr: Levez la chair du mérou et décortiquez les crevettes. Faites bouillir les parures 15 min dans l’eau et filtrez.
    en: Fillet the grouper and peel the prawns. Boil the trimmings in the water for 15 min and strain.
  - fr: Faites fondre l’oignon, le poivron, les tomates et le piment 8 min dans l’huile de palme.
    en: Soften the onion, green pepper, tomatoes and chilli in the palm oil for 8 min.
  - fr: Ajoutez le riz, le bouillon et du sel, et cuisez 11 min à découvert.
    en: Add the rice, broth and salt, and cook uncovered for 11 min.
  - fr: Enfoncez-y le poisson en cubes et les crevettes, et laissez cuire 7 min. Parsemez de coriandre et servez tant que le riz baigne encore.
    en: Push in the cubed fish and the prawns, and cook for 7 min. Scatter with the coriander and serve while the rice is still soupy.
