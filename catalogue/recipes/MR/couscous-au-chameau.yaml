title: {fr: Couscous au chameau, en: Camel couscous}
aliases: [kouskous mauritanien, kuskus]
summary:
  fr: Couscous brun de blé et d’orge, trempé de bouillon de chameau, le dîner sous la tente comme en ville.
  en: A brown wheat and barley couscous soaked in camel broth, dinner under the tent and in town alike.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 175
festive: true
frequency: everyday
keeps: 3
freezes: true
goes_with: [mr-zrig, sn-ataya]
art: {vessel: calabash, plating: crown, base: couscous brown, toppings: [meat, pumpkin, carrot]}
ingredients:
  - 900 g camel | avec un peu de gras de bosse | with a little hump fat
  - 2 onion | émincés | sliced
  - 1 tsp black_pepper
  - 3 carrot
  - 400 g pumpkin
  - 330 g wholemeal_flour
  - 200 g barley_flour
  - 2 tbsp ghee
  - salt
steps:
  - fr: Faites revenir le chameau en morceaux 10 min dans son gras avec les oignons. Couvrez largement d’eau, ajoutez le poivre et du sel, et mijotez 1 h 40.
    en: Brown the camel, in pieces, in its own fat with the onions for 10 min. Cover well with water, add the pepper and salt, and simmer for 1 h 40.
  - fr: Pendant ce temps, mélangez la farine complète et la farine d’orge et roulez-les sous la paume, en les aspergeant d’eau, en grains assez gros.
    en: Meanwhile, mix the wholemeal flour and barley flour and roll them under your palm, sprinkling with water, into fairly large grains.
  - fr: Ajoutez les carottes et le potiron au bouillon. Cuisez les grains 40 min à la vapeur au-dessus, en les égrenant et en les mouillant à mi-cuisson.
    en: Add the carrots and pumpkin to the broth. Steam the grains above it for 40 min, breaking them up and wetting them halfway.
  - fr: Enrichissez-les de ghee, faites-leur boire du bouillon jusqu’à ce qu’ils s’agglomèrent et posez la viande et les légumes au centre.
    en: Enrich them with the ghee, let them absorb broth until they clump and set the meat and vegetables in the centre.
