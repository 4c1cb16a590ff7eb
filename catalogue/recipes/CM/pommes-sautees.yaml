title: {fr: Pommes sautées aux légumes, en: Potatoes tossed with vegetables}
aliases: [pommes sautées, sauté de pommes]
summary:
  fr: Pommes de terre bouillies puis sautées avec carottes, haricots verts et œufs durs, un dîner simple des villes.
  en: Boiled potatoes tossed with carrots, green beans and hard-boiled eggs, a simple town supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: skillet, plating: crown, base: tubers gold, toppings: [egg, carrot, green_beans], finish: herbs}
ingredients:
  - 1.1 kg potato
  - 4 egg
  - 2 carrot
  - 150 g green_beans
  - 2 tomato
  - 1 onion
  - 2 clove garlic
  - 6 sprig parsley
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites bouillir 12 min les pommes de terre épluchées, en cubes, dans de l’eau salée, avec les œufs lavés.
    en: Boil the peeled, cubed potatoes for 12 min in salted water, along with the washed eggs.
  - fr: Pendant ce temps, faites sauter les carottes et les haricots verts taillés fin 10 min dans l’huile, avec l’oignon, l’ail et les tomates hachés.
    en: Meanwhile, fry the thinly cut carrots and green beans for 10 min in the oil, with the chopped onion, garlic and tomatoes.
  - fr: Ajoutez les pommes de terre égouttées et secouez la poêle 5 min à feu vif pour bien les enrober.
    en: Add the drained potatoes and shake the pan for 5 min over high heat to coat them well.
  - fr: Parsemez de persil et posez dessus les œufs écalés et coupés en deux.
    en: Scatter with the parsley and top with the shelled, halved eggs.
