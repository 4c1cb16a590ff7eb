title: {fr: Chorbat kawari, en: Kawari soup}
aliases: [kawari, شوربة كوارع]
summary:
  fr: Soupe de pieds de mouton aux légumes, que l’on sert pour redonner des forces.
  en: Sheep’s trotter soup with vegetables, served to restore strength.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 200
frequency: sometimes
keeps: 3
starch: {side: et-dabo, dish: {fr: Chorbat kawari, en: Kawari soup}, alternatives: [sd-kisra, eg-pain-baladi]}
art: {vessel: bowl, plating: pool, sauce: clear beige, toppings: [chop beige, carrot, potato, lime]}
ingredients:
  - 4 sheep_trotters | nettoyés et fendus | cleaned and split
  - 2 onion
  - 5 clove garlic
  - 1 cinnamon_stick
  - 5 cardamom | gousses | pods
  - 2 carrot | en tronçons | in chunks
  - 3 potato | en quartiers | quartered
  - 2 lime
  - 3 bread_roll for_starch
  - salt
steps:
  - fr: Faites bouillir les pieds de mouton 10 min, grattez-les et changez l’eau.
    en: Boil the sheep’s trotters for 10 min, scrape them and change the water.
  - fr: Ajoutez les oignons, l’ail, la cannelle et la cardamome et laissez frémir 2 h 30, toujours immergés, jusqu’à obtenir un bouillon blanc.
    en: Add the onions, garlic, cinnamon and cardamom and simmer for 2 h 30, always submerged, until the broth is white.
  - fr: Salez, mettez les carottes et les pommes de terre et comptez 25 min de plus.
    en: Season, put in the carrots and potatoes and allow 25 min more.
  - fr: Pressez les citrons verts dans les bols.
    en: Squeeze the limes into the bowls.
  - fr: Trempez les petits pains dans le bouillon.
    en: Dip the bread rolls in the broth.
    for_starch: true
