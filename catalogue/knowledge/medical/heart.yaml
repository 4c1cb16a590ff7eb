hypertension__flavour:
  questions:
    - Tension et goût
    - High blood and flavour
    - Tension et assaisonner
    - High blood and seasoning
    - Tension et épices
    - High blood and spices
    - Flavour on a low salt diet
    - Du goût sans sel
  fr: "Misez sur l’oignon bien doré, l’ail, le gingembre, les herbes et les épices pures, avec du citron à la fin. Les mélanges tout prêts sont souvent très salés. Réduisez le sel peu à peu : le palais s’habitue en quelques semaines."
  en: "Rely on well-browned onion, garlic, ginger, herbs and pure spices, with lemon at the end. Ready-made seasonings are often very salty. Cut salt gradually: the palate adjusts in a few weeks."

hypertension__salt:
  questions:
    - Tension et sel
    - High blood and salt
    - Tension et cube
    - High blood and stock cubes
    - Blood pressure and Aromat
    - High blood and Aromat
    - Tension et sauce soja
    - High blood and soy sauce
    - Tension et arôme Maggi
    - Cut down on salt
    - Diminuer le sel
    - Réduire le sel
  fr: "Le repère est de moins de 5 g de sel par jour, soit une petite cuillère à café, tout compris. Un cube est fait de sel pour moitié environ, et les assaisonnements en poudre ou liquides en sont riches aussi : mieux vaut s’en passer. Les sels de régime au potassium demandent un avis médical."
  en: The guide is under 5 g of salt a day, a scant teaspoon, from all sources. A stock cube is about half salt, and seasoning powders and liquids are high in it too, so they are best left out. Potassium salt substitutes need medical advice.

hypertension__salted_foods:
  questions:
    - Tension et poisson fumé
    - High blood and smoked fish
    - Tension et guedj
    - High blood and momoni
    - Blood pressure and stockfish
    - High blood and stockfish
    - Blood pressure and crayfish
    - High blood and crayfish
    - Tension et olives
    - High blood and olives
    - Tension et saucisse
    - High blood and sausage
    - Blood pressure and biltong
    - High blood and biltong
    - Tension et sardines en boîte
    - High blood and tinned sardines
  fr: "Les produits salés, fumés, séchés ou en saumure apportent souvent beaucoup de sel : gardez-les pour les occasions, en petit morceau. Les tremper ou les rincer n’en retire qu’une partie. Lisez l’étiquette, et n’ajoutez alors ni sel ni cube."
  en: "Salted, smoked, dried or brined foods often bring a lot of salt: keep them for occasions, in a small piece. Soaking or rinsing removes only part of it. Read the label, and add no salt or stock cube with them."

hypertension__potash:
  questions:
    - Tension et potasse
    - High blood and potash
    - Tension et bicarbonate
    - High blood and baking soda
  fr: "Mieux vaut les éviter : la potasse de cuisine et le bicarbonate apportent du sodium, comme le sel. Pour attendrir les haricots, un long trempage suffit."
  en: "They are best avoided: cooking potash and bicarbonate of soda bring sodium, as salt does. A long soak is enough to soften beans."

hypertension__remedies:
  questions:
    - Tension et bissap
    - High blood and zobo
    - Tension et ail
    - High blood and garlic
    - Tension et gingembre
    - High blood and ginger
    - Tension et moringa
    - High blood and moringa
    - Tension et kinkéliba
    - Tension et tisane
    - Blood pressure and herbal tea
    - High blood and herbal tea
    - Tension et remède
    - High blood and a remedy
  fr: "Aucune plante ne remplace le traitement. Le bissap sans sucre et l’ail peuvent faire un peu baisser la tension, mais l’effet est faible et incertain. En grande quantité ou en extrait, les plantes peuvent modifier l’effet des médicaments : parlez-en au pharmacien."
  en: No plant replaces treatment. Unsweetened hibiscus and garlic may lower blood pressure a little, but the effect is small and uncertain. In large amounts or as extracts, plants can change how medicines work, so ask the pharmacist.

hypertension__locust_beans:
  questions:
    - Tension et soumbala
    - High blood and iru
    - Blood pressure and ogiri
    - High blood and ogiri
  fr: "Les graines fermentées, comme le soumbala ou l’ogiri, aident à se passer de cube, mais ne soignent pas la tension. Elles sont parfois salées pour la conservation : demandez-les sans sel."
  en: Fermented seeds such as iru or ogiri help you do without stock cubes, but they do not treat blood pressure. They are sometimes salted to preserve them, so ask for unsalted ones.

hypertension__drinks:
  questions:
    - Tension et café
    - High blood and coffee
    - Tension et alcool
    - High blood and alcohol
    - Tension et bière
    - High blood and beer
    - Tension et réglisse
    - High blood and liquorice
  fr: "L’alcool, les boissons énergisantes et la réglisse font monter la tension. Le café l’élève un moment : une consommation modérée est en général admise, sauf si la tension est très haute."
  en: "Alcohol, energy drinks and liquorice raise blood pressure. Coffee raises it for a while: a moderate amount is usually accepted, unless blood pressure is very high."

cholesterol__oil:
  questions:
    - Cholestérol et huile
    - Maladie cardiaque et huile
    - Heart disease and oil
    - Cholestérol et huile de palme
    - Maladie cardiaque et huile de palme
    - Heart disease and palm oil
    - Cholestérol et beurre
    - Maladie cardiaque et beurre
    - Heart disease and butter
    - Cholestérol et smen
    - Maladie cardiaque et smen
    - Cholesterol and ghee
    - Heart disease and ghee
    - Cholestérol et margarine
    - Maladie cardiaque et margarine
    - Heart disease and margarine
  fr: Préférez les huiles d’olive, de colza, de tournesol ou de soja. Les huiles de palme et de coco, le beurre et le smen sont riches en graisses saturées, qui font monter le cholestérol. Quelle que soit l’huile, dosez-la à la cuillère.
  en: Prefer olive, rapeseed, sunflower or soya oil. Palm oil, coconut oil, butter and ghee are high in saturated fat, which raises cholesterol. Whichever oil you use, measure it with a spoon.

cholesterol__eggs:
  questions:
    - Cholestérol et œufs
    - Maladie cardiaque et œufs
    - Heart disease and eggs
    - Cholestérol et crevettes
    - Maladie cardiaque et crevettes
    - Heart disease and prawns
  fr: Pour la plupart des gens, les œufs et les crevettes pèsent moins sur le cholestérol que les graisses saturées. Un œuf par jour est en général admis, plutôt bouilli que frit. Avec un diabète ou un cholestérol très élevé, demandez votre propre limite.
  en: For most people, eggs and prawns affect cholesterol less than saturated fat does. An egg a day is generally accepted, boiled rather than fried. With diabetes or very high cholesterol, ask for your own limit.

cholesterol__meat:
  questions:
    - Cholestérol et viande
    - Maladie cardiaque et viande
    - Heart disease and meat
    - Cholestérol et abats
    - Maladie cardiaque et abats
    - Heart disease and offal
    - Cholestérol et viande rouge
    - Maladie cardiaque et viande rouge
    - Heart disease and red meat
  fr: Prenez de petites portions de morceaux maigres, sans la peau ni le gras visible, grillés ou mijotés. On limite les abats, les saucisses et les viandes grasses. Dégraissez la sauce une fois refroidie.
  en: Have small portions of lean cuts, without skin or visible fat, grilled or stewed. Limit offal, sausages and fatty meat. Lift the fat off the stew once it has cooled.

cholesterol__fish:
  questions:
    - Cholestérol et poisson
    - Maladie cardiaque et poisson
    - Heart disease and fish
  fr: Le poisson est conseillé, en général deux fois par semaine, dont un poisson gras comme la sardine ou le maquereau. Préférez-le frais, grillé ou en sauce, plutôt que frit ou salé.
  en: Fish is advised, usually twice a week, including an oily one such as sardine or mackerel. Have it fresh, grilled or stewed, rather than fried or salted.
