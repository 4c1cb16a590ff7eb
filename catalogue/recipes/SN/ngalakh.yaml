title: {fr: Ngalakh, en: Ngalakh}
aliases: [ngalax, ngallax]
summary:
  fr: Mil dans une crème de pain de singe et d’arachide, que les chrétiens offrent à leurs voisins le Vendredi saint.
  en: Millet in a cream of baobab fruit and peanut, which Christians take to their neighbours on Good Friday.
type: dessert
servings: 8
minutes: 100
festive: true
frequency: sometimes
occasions: [easter, eid_fitr]
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge caramel, toppings: [raisin, banana]}
ingredients:
  - 300 g millet_couscous | à gros grains | coarse
  - 120 g baobab_fruit_powder
  - 1.2 l water | pour le jus de baobab | for the baobab juice
  - 220 g peanut_paste
  - 180 g sugar
  - 2 tsp orange_blossom_water
  - 2 pinch nutmeg
  - 60 g raisins optional
  - 2 banana optional
steps:
  - fr: Humectez le couscous de mil de son volume d’eau, passez-le 15 min à la vapeur et laissez-le tiédir, bien égrené.
    en: Dampen the millet couscous with its own volume of water, steam for 15 min and let it cool, well fluffed.
  - fr: Dissolvez la poudre de fruit de baobab dans l’eau, puis versez ce jus peu à peu sur la pâte d’arachide en fouettant. Tamisez.
    en: Dissolve the baobab fruit powder in the water, then whisk this juice little by little into the peanut paste. Sieve.
  - fr: Ajoutez le sucre, l’eau de fleur d’oranger, la muscade et les raisins secs. Réfrigérez 1 h.
    en: Add the sugar, orange blossom water, nutmeg and raisins. Chill for 1 h.
  - fr: Incorporez le mil et les bananes en rondelles ; le ngalakh doit se servir à la louche.
    en: Stir in the millet and sliced bananas; ngalakh should be loose enough to ladle.
