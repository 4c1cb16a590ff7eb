title: {fr: Chapati et haricots frits, en: Chapati with fried beans}
aliases: [capati n’ibiharage]
summary:
  fr: Les haricots de la veille revenus à l’oignon et roulés dans un chapati, de quoi tenir jusqu’au soir.
  en: Last night’s beans fried with onion and rolled in a chapati, enough to last until evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [rw-icyayi]
art: {vessel: enamel, plating: beside, base: chapati, sauce: beans brown, toppings: [onion]}
ingredients:
  - 2 tbsp palm_oil
  - 1 red_onion | émincé | sliced
  - 2 tin tinned_kidney_beans | ou haricots cuits la veille | or beans cooked the day before
  - 4 chapati
  - 1 bird_chilli optional | haché | chopped
  - salt
steps:
  - fr: Faites rissoler l’oignon 4 min dans l’huile de palme.
    en: Sizzle the onion in the palm oil for 4 min.
  - fr: Ajoutez les haricots bien égouttés et du sel, et faites-les sauter 7 min, jusqu’à ce qu’ils soient brûlants et un peu éclatés.
    en: Add the well-drained beans and salt, and toss for 7 min, until scalding and a little burst.
  - fr: Posez les chapatis dessus 2 min pour les attendrir à la vapeur, puis garnissez-les, avec du piment pour les amateurs.
    en: Rest the chapatis on top for 2 min to soften in the steam, then fill them, with chilli for those who like it.
