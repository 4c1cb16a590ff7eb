title: {fr: Foufou d’igname aux œufs, en: Yam foufou with eggs}
aliases: [n’voufou]
summary:
  fr: Igname écrasée à l’huile rouge et œufs durs, que les Agni et les Abron partagent à la fête des ignames.
  en: Yam mashed with red oil, with boiled eggs, shared by the Agni and Abron at the yam festival.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
occasions: [ceremony]
keeps: 1
art: {vessel: clay, plating: crown, base: mash orange, toppings: [egg, onion]}
ingredients:
  - 1.1 kg yam
  - 4 egg
  - 3 tbsp palm_oil
  - 1 onion | finement haché | finely chopped
  - salt
steps:
  - fr: Faites cuire l’igname pelée, en petits morceaux, 18 min à l’eau salée. Ajoutez les œufs lavés un peu avant la mi-cuisson.
    en: Cook the peeled yam, in small pieces, in salted water for 18 min. Add the washed eggs a little before halfway.
  - fr: Pendant ce temps, laissez l’oignon confire 6 min dans l’huile de palme à feu doux.
    en: Meanwhile, let the onion stew in the palm oil over low heat for 6 min.
  - fr: "Écrasez l’igname égouttée en y versant l’huile et l’oignon : elle doit rester un peu grumeleuse."
    en: "Mash the drained yam as you pour in the oil and onion: it should stay slightly crumbly."
  - fr: Tassez en dômes et plantez les œufs écalés au sommet.
    en: Press into domes and stand the shelled eggs on top.
