title: {fr: Ofe Owerri, en: Ofe Owerri}
summary:
  fr: La sauce d’apparat d’Imo, si chargée de viandes et de stockfisch qu’une chanson la réserve aux riches.
  en: Imo’s showpiece soup, so laden with meats and stockfish that a song reserves it for the rich.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: rare
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ng-eba, dish: {fr: Ofe Owerri, en: Ofe Owerri}, alternatives: [ng-akpu, ng-pounded-yam, ng-poundo, ng-semo, ng-amala, ng-wheat-swallow]}
advance:
  hours: 12
  fr: Réhydratez le stockfisch au frais en changeant l’eau une fois.
  en: Rehydrate the stockfish in the fridge, changing the water once.
art: {vessel: enamel, plating: beside, base: ball yellow, sauce: leafy khaki orange, toppings: [meat, snail, smoked_fish]}
ingredients:
  - 600 g goat | en morceaux | in pieces
  - 250 g tripe | nettoyées | cleaned
  - 500 g snails | pesés en coquille, puis décoquillés et nettoyés | weighed in the shell, then shelled and cleaned
  - 150 g stockfish | sans arêtes | bones removed
  - 350 g taro
  - 60 g eru_leaves | émincées fin | finely shredded
  - 200 g fluted_pumpkin_leaves | émincées | shredded
  - 5 tbsp palm_oil
  - 3 tbsp ground_crayfish
  - 2 scotch_bonnet optional
  - 500 g gari for_starch
  - salt
steps:
  - fr: Réunissez la chèvre, les tripes, les escargots et le stockfisch dans une grande marmite d’eau salée et laissez-les cuire 1 h 20.
    en: Put the goat, tripe, snails and stockfish in a large pot of salted water and cook them for 1 h 20.
  - fr: Pendant ce temps, cuisez le taro 30 min à l’eau, jusqu’à ce qu’il soit tout à fait mou, pelez-le et écrasez-le avec l’huile de palme.
    en: Meanwhile, boil the taro for 30 min, until completely soft, then peel it and mash with the palm oil.
  - fr: Ne gardez du bouillon qu’à hauteur des viandes. Faites-y fondre cette pâte 15 min avec les piments pilés et la poudre de crevettes.
    en: Keep only enough broth to cover the meats. Melt the paste into it for 15 min with the pounded Scotch bonnets and ground crayfish.
  - fr: Ajoutez les feuilles d’eru pour 5 min, puis celles d’ugu pour 3 min.
    en: Add the eru leaves for 5 min, then the fluted pumpkin leaves for 3 min.
  - fr: Au dernier moment, jetez le gari dans une fois et demie son volume d’eau bouillante et lissez-le à la spatule.
    en: At the last moment, throw the gari into one and a half times its volume of boiling water and smooth it with a paddle.
    for_starch: true
