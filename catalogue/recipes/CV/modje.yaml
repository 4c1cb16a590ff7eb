title: {fr: Modje de São Nicolau, en: Modje de São Nicolau}
aliases: [molho de São Nicolau, modj, molho de capado]
summary:
  fr: Ragoût de chèvre aux bananes vertes et à l’igname, servi aux noces sur l’île de São Nicolau.
  en: A goat stew with green bananas and yam, served at weddings on the island of São Nicolau.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
goes_with: [cv-xerem-nature]
advance:
  hours: 8
  fr: Mettez la chèvre au frais avec l’ail écrasé, le laurier, le vinaigre, le paprika et du sel.
  en: Refrigerate the goat with the crushed garlic, bay leaves, vinegar, paprika and salt.
art: {vessel: pot, plating: pool, sauce: smooth rust, toppings: [meat, banana, cassava cream, pumpkin]}
ingredients:
  - 1.2 kg goat | en morceaux | in pieces
  - 5 clove garlic
  - 2 bay_leaf
  - 3 tbsp vinegar
  - 2 tsp paprika
  - 4 tbsp olive_oil
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 4 green_banana | pelées | peeled
  - 600 g yam | pelée, en morceaux | peeled, in pieces
  - 3 potato | en moitiés | halved
  - 300 g pumpkin | en morceaux | in pieces
  - salt
steps:
  - fr: Faites revenir la viande égouttée et les oignons 12 min dans l’huile d’olive.
    en: Fry the drained meat and the onions in the olive oil for 12 min.
  - fr: Ajoutez les tomates et la marinade et cuisez 1 h à couvert, en mouillant d’eau petit à petit.
    en: Add the tomatoes and marinade and cook, covered, for 1 h, adding water little by little.
  - fr: Ajoutez l’igname, les bananes vertes, les pommes de terre, le potiron et de l’eau presque à hauteur.
    en: Add the yam, green bananas, potatoes, pumpkin and water almost to cover.
  - fr: Laissez 35 min à feu doux, jusqu’à ce que le potiron ait épaissi la sauce et que la viande quitte l’os.
    en: Leave on low heat for 35 min, until the pumpkin has thickened the sauce and the meat leaves the bone.
