title: {fr: Omagungu, en: Omagungu}
summary:
  fr: Chenilles de mopane en sauce tomate, un mets recherché que l’on mange avec la pâte de mil.
  en: Mopane caterpillars in tomato sauce, a sought-after dish eaten with stiff millet.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 2
same_as: bw-phane
starch: {side: na-oshifima, dish: {fr: Omagungu, en: Omagungu}, alternatives: [za-stywe-pap]}
art: {vessel: clay, plating: beside, base: ball grey, sauce: chunky rust, toppings: [roll dark_brown]}
ingredients:
  - 160 g dried_caterpillars
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 3 tomato | hachées | chopped
  - 1 green_chilli optional | haché | chopped
  - 300 g millet_flour for_starch
  - 900 ml water for_starch
  - salt
steps:
  - fr: Lavez les chenilles séchées et faites-les regonfler 30 min dans une eau salée en ébullition.
    en: Wash the dried caterpillars and soften them in boiling salted water for 30 min.
  - fr: Égouttez-les et raffermissez-les 6 min dans l’huile avec l’oignon.
    en: Drain and firm them up in the oil with the onion for 6 min.
  - fr: Ajoutez les tomates et le piment vert, et laissez la sauce les enrober 14 min.
    en: Add the tomatoes and green chilli, and let the sauce coat them for 14 min.
  - fr: Pendant ce temps, travaillez la farine de mil 12 min dans l’eau bouillante, pour l’oshifima qui les accompagne.
    en: Meanwhile, work the millet flour in the boiling water for 12 min, for the oshifima that goes with them.
    for_starch: true
