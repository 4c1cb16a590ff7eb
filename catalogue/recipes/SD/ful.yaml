title: {fr: Foul soudanais, en: Sudanese ful}
aliases: [ful musallah, فول, فول مصلح]
summary:
  fr: Fèves écrasées sous du fromage salé râpé et de l’huile de sésame, à dix heures du matin comme au souper.
  en: Crushed fava beans under grated white cheese and sesame oil, at ten in the morning or at supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 2
goes_with: [sd-shai-laban]
starch: {side: et-dabo, dish: {fr: Foul soudanais, en: Sudanese ful}, alternatives: [eg-pain-baladi]}
art: {vessel: enamel, plating: pool, sauce: beans brown gold, toppings: [cheese white, onion, tomato, leaves]}
ingredients:
  - 2 tin tinned_fava_beans
  - 100 g feta | à la place de la jibna soudanaise | in place of Sudanese jibna
  - 1 red_onion | haché | chopped
  - 2 tomato | en dés | diced
  - 1 tsp cumin
  - 3 tbsp sesame_oil | non grillé | untoasted
  - 4 bread_roll for_starch
steps:
  - fr: Faites bouillir les fèves 8 min dans leur jus.
    en: Boil the fava beans in their liquid for 8 min.
  - fr: Versez-les dans un plat avec le cumin et pilez-les avec le fond d’une bouteille.
    en: Tip them into a dish with the cumin and pound with the base of a bottle.
  - fr: Couvrez d’oignon rouge, de tomates et de feta râpée, puis de toute l’huile de sésame.
    en: Cover with the red onion, tomatoes and grated feta, then all the sesame oil.
  - fr: Partagez au plat, avec les petits pains.
    en: Share from the dish, with the bread rolls.
    for_starch: true
