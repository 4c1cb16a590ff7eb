title: {fr: Vary amin’anana, en: Vary amin’anana}
aliases: [riz aux brèdes]
summary:
  fr: Riz en soupe aux brèdes et au gingembre, pour le matin ou les soirs frais des Hautes Terres.
  en: Soupy rice with greens and ginger, for mornings or cool evenings in the highlands.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: pool, base: rice, sauce: clear light_green, toppings: [leaves, meat]}
ingredients:
  - 260 g rice
  - 150 g beef | en tout petits dés | very finely diced
  - 200 g pak_choi
  - 150 g watercress
  - 3 spring_onion
  - 1 tomato
  - 15 g ginger
  - 1 tbsp vegetable_oil
  - 1.5 l water
  - salt
steps:
  - fr: Faites revenir le bœuf 5 min dans l’huile avec le gingembre râpé, la tomate et les oignons verts coupés.
    en: Fry the beef in the oil for 5 min with the grated ginger and the chopped tomato and spring onions.
  - fr: Ajoutez le pak-choï et le cresson finement ciselés et remuez 2 min.
    en: Add the finely shredded pak choi and watercress and stir for 2 min.
  - fr: Versez l’eau et le riz lavé et laissez bouillotter 25 min, couvercle entrouvert.
    en: Pour in the water and washed rice and let it bubble for 25 min with the lid ajar.
  - fr: Salez quand les grains sont très tendres et baignent encore, et servez à la cuillère.
    en: Season when the grains are very soft and still in plenty of broth, and serve with spoons.
