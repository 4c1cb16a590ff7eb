title: {fr: Aadun, en: Aadun}
summary:
  fr: Pâte friable de maïs grillé et d’huile rouge, symbole de douceur aux baptêmes et mariages yorubas.
  en: A crumbly paste of roasted maize and palm oil, a token of sweetness at Yoruba namings and weddings.
type: snack
servings: 8
minutes: 55
frequency: regional
occasions: [ceremony]
keeps: 7
art: {vessel: leaf, plating: pile, toppings: [square rust]}
ingredients:
  - 260 g maize_flour
  - 100 ml palm_oil
  - 1 tsp chilli_powder
  - 1 tbsp sugar
  - 0.5 tsp salt
  - 1 banana_leaf
steps:
  - fr: Torréfiez la farine de maïs 15 min à feu moyen, sans cesser de remuer, jusqu’à ce qu’elle soit brun clair et sente le grillé.
    en: Toast the maize flour over medium heat for 15 min, stirring throughout, until light brown and smelling roasted.
  - fr: Tamisez-la avec le piment, le sucre et le sel.
    en: Sift it with the chilli powder, sugar and salt.
  - fr: Frottez-y l’huile de palme tiède jusqu’à obtenir un sable humide qui garde l’empreinte des doigts.
    en: Rub in the warm palm oil until it is like damp sand that keeps the print of your fingers.
  - fr: Pressez dans des carrés de feuille de bananier et laissez raffermir 30 min.
    en: Press into squares of banana leaf and leave to firm up for 30 min.
