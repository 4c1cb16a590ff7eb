diabetes:
  questions:
    - Je suis diabétique
    - J’ai le diabète
    - I am diabetic
    - I have diabetes
    - Ma glycémie
    - Blood sugar
    - Prediabetes
    - Taux de sucre
    - Sugar problem
    - J’ai le sucre
    - Glycaemic index
    - Sugar level
    - Sugar disease
    - Hyperglycémie
  fr: "Avec un diabète, la portion compte beaucoup : en général, une moitié d’assiette de légumes, un quart de protéines et un quart de féculent, riz ou pâte. Préférez les céréales complètes et les légumes secs, et évitez les boissons sucrées."
  en: "With diabetes, portion size matters a lot: in general, half a plate of vegetables, a quarter of protein and a quarter of starch, whether rice or swallow. Prefer whole grains and pulses, and avoid sweet drinks."

hypertension:
  questions:
    - J’ai de la tension
    - Hypertension
    - Je suis hypertendu
    - I am hypertensive
    - He has high blood
    - Low salt diet
    - Régime sans sel
    - Low sodium
  fr: On conseille en général moins de 5 g de sel par jour. Les cubes, les produits salés ou fumés et la potasse en apportent beaucoup. Parfumez plutôt aux herbes et aux épices, et mangez plus de légumes.
  en: The usual advice is under 5 g of salt a day. Stock cubes, salted or smoked foods and potash bring a lot of sodium. Season with herbs and spices instead, and eat more vegetables.

cholesterol:
  questions:
    - J’ai du cholestérol
    - Heart disease
    - Je suis cardiaque
    - Heart problem
    - After a stroke
    - Un infarctus
    - A heart attack
    - Triglycérides
    - Accident vasculaire
    - Mon cœur
    - My heart
    - Triglycérides et sucre
  fr: En général, on limite la friture, l’huile de palme, le beurre et les viandes grasses, ainsi que le sel. On privilégie les légumes, les légumes secs et les céréales complètes.
  en: In general, limit fried food, palm oil, butter and fatty meat, as well as salt. Favour vegetables, pulses and whole grains.
  options:
    - fr: Le poisson grillé est un bon choix.
      en: Grilled fish is a good choice.

pregnancy:
  questions:
    - Je suis enceinte
    - I am pregnant
    - I am expecting
    - J’attends un bébé
    - La grossesse
    - In pregnancy
    - Premier trimestre
    - First trimester
    - Woman wey get belle
    - My wife get belle
    - I carry belle
  fr: Mangez varié, bien cuit et bien lavé. On évite l’alcool, le lait cru, le foie, les œufs, viandes et poissons crus, les grands poissons prédateurs et le kaolin. Demandez avis avant le bissap et les tisanes.
  en: Eat varied food, well cooked and well washed. Avoid alcohol, raw milk, liver, raw eggs, meat and fish, large predatory fish and edible clay. Ask before drinking hibiscus or herbal teas.

breastfeeding:
  questions:
    - J’allaite
    - I am breastfeeding
    - Après l’accouchement
    - Allaitement
    - I just gave birth
    - I am nursing
    - En allaitant
    - Elle vient d’accoucher
    - After delivery
    - Postpartum
    - A new mother
  fr: Mangez varié et à votre faim, buvez à votre soif et évitez l’alcool. Aucun plat n’a prouvé qu’il augmente le lait ; les tétées fréquentes comptent le plus.
  en: Eat varied meals to your appetite, drink to thirst and avoid alcohol. No dish is proven to increase milk; frequent feeds matter most.

baby:
  questions:
    - Pour mon bébé
    - For my baby
    - Weaning
    - Un nourrisson
    - My 8 month old
    - La diversification
    - Starting solids
    - First foods
    - An infant
    - Le sevrage
  fr: On commence en général vers 6 mois, en plus du lait maternel, par des purées lisses, sans sel, sucre, cube ni piment. Pas de miel avant 1 an, à cause du botulisme, ni d’arachides entières ou d’arêtes.
  en: Solids usually start at about 6 months, alongside breast milk, with smooth purées and no salt, sugar, stock cube or chilli. No honey before 1 year, because of botulism, and no whole nuts or fish bones.

ulcer:
  questions:
    - J’ai un ulcère
    - I have an ulcer
    - Reflux
    - Heartburn
    - Gastrite
    - Brûlures d’estomac
    - Gastritis
    - Helicobacter
    - Remontées acides
  fr: Le piment, la friture, l’alcool, le café et les plats acides aggravent souvent la douleur. Des repas doux et plus petits passent mieux. Un ulcère se traite par des médicaments, pas par le seul régime.
  en: Chilli, fried food, alcohol, coffee and acidic dishes often make the pain worse. Smaller, mild meals go down better. An ulcer is treated with medicine, not by diet alone.

kidney:
  questions:
    - Insuffisance rénale
    - Kidney disease
    - Problème de reins
    - Dialysis
    - Dialyse
    - My kidneys
    - Mes reins
    - Maladie rénale
    - Le néphrologue
  fr: "Les besoins en sel, potassium, protéines et eau dépendent du stade de la maladie : il faut un régime personnalisé. En attendant, limitez le sel et les cubes, et évitez la potasse et les sels de régime."
  en: Needs for salt, potassium, protein and fluid depend on the stage of the disease, so the diet must be personal. Meanwhile, limit salt and stock cubes, and avoid potash and salt substitutes.

gout:
  questions:
    - J’ai la goutte
    - Uric acid
    - Acide urique
    - Gout attack
    - Gout diet
    - Gout flare
    - My dad has gout
    - My father has gout
    - My husband has gout
    - I suffer from gout
  fr: On limite en général les abats, la viande rouge, les fruits de mer, la bière et les boissons sucrées, et on boit beaucoup d’eau.
  en: The usual advice is to limit offal, red meat, shellfish, beer and sweet drinks, and to drink plenty of water.

anaemia:
  questions:
    - Je fais de l’anémie
    - I have anaemia
    - I am anaemic
    - Je suis anémique
    - Iron deficiency
    - Carence en fer
    - Anemia
    - Du fer
    - Iron
    - My blood is low
    - Manque de sang
    - Règles abondantes
    - Heavy periods
  fr: Les légumes secs et les feuilles vertes apportent du fer, mieux absorbé avec un fruit frais et loin du thé. Une anémie a plusieurs causes possibles et demande une prise de sang.
  en: Pulses and leafy greens bring iron, which is better absorbed with fresh fruit and away from tea. Anaemia has several possible causes and needs a blood test.
  options:
    - fr: Le bœuf et le mouton en sont riches aussi.
      en: Beef and mutton are rich in it too.

sickle_cell:
  questions:
    - Drépanocytose
    - Sickle cell
    - Il est drépanocytaire
  fr: Boire beaucoup et manger varié, avec des feuilles vertes et des légumes secs, aide au quotidien. Ne prenez pas de fer sans prescription. Une crise ou une fièvre demande des soins rapides.
  en: Drinking plenty and eating a varied diet, with leafy greens and pulses, helps day to day. Take no iron unless prescribed. A crisis or a fever needs prompt care.

coeliac:
  questions:
    - Maladie cœliaque
    - Coeliac disease
    - She is celiac
    - Elle est cœliaque
    - I am coeliac
    - Intolérance au gluten
    - Gluten intolerant
  fr: Il faut exclure strictement blé, orge et seigle, donc couscous, semoule, pain et bien des cubes. Fonio, riz, mil, maïs, manioc et igname sont naturellement sans gluten, s’ils n’ont pas été contaminés au moulin.
  en: Wheat, barley and rye must be strictly excluded, and so couscous, semolina, bread and many stock cubes. Fonio, rice, millet, maize, cassava and yam are naturally gluten-free, unless contaminated at the mill.

allergy:
  questions:
    - J’ai une allergie
    - I have an allergy
    - Je suis allergique
    - I am allergic
    - Une intolérance
  fr: "Évitez tout à fait l’aliment en cause, lisez les étiquettes et méfiez-vous des mélanges d’épices et des huiles partagées : la cuisson ne supprime pas le risque. Dites-moi lequel, et ajoutez-le à votre profil."
  en: "Avoid the food completely, read labels and beware of spice blends and shared oil: cooking does not remove the risk. Tell me which food it is, and add it to your profile."

diarrhoea:
  questions:
    - J’ai la diarrhée
    - I have diarrhoea
    - Une gastro
    - Diarrhea
    - Des vomissements
    - Vomiting
    - Runny tummy
    - Running stomach
  fr: Le plus important est de boire, si possible une solution de réhydratation orale, et de manger simple par petites quantités. Du sang, de la fièvre ou un jeune enfant touché demandent une consultation rapide.
  en: What matters most is drinking, ideally oral rehydration solution, and eating small plain meals. Blood, fever or a young child affected calls for prompt medical care.

constipation:
  questions:
    - Constipation
    - Je suis constipé
    - I am constipated
    - Hémorroïdes
    - Piles
  fr: "Buvez plus d’eau, marchez et augmentez peu à peu les fibres : légumes, fruits, légumes secs et céréales complètes."
  en: "Drink more water, walk, and build up fibre gradually: vegetables, fruit, pulses and whole grains."

bowel:
  questions:
    - Côlon irritable
    - I have IBS
    - Colopathie
    - Crohn
    - Le côlon
    - Irritable bowel
  fr: "Les aliments mal tolérés varient : souvent l’oignon, l’ail, les haricots, le piment et la friture. Notez vos repas et vos symptômes avant de supprimer quoi que ce soit."
  en: "Trigger foods vary: often onion, garlic, beans, chilli and fried food. Keep a diary of meals and symptoms before cutting anything out."

fever:
  questions:
    - J’ai le palu
    - I have malaria
    - De la fièvre
    - A fever
    - La grippe
    - Flu
    - Typhoid
    - Paludisme
  fr: "Buvez souvent et prenez de petits repas faciles, soupes ou bouillies. Aucun aliment ne soigne le paludisme ou la typhoïde : une fièvre demande un test sans tarder."
  en: "Drink often and take small, easy meals such as soup or porridge. No food cures malaria or typhoid: a fever needs a test without delay."

medication:
  questions:
    - Avec mes médicaments
    - With my medication
    - Warfarin
    - Anticoagulant
    - Antibiotics
    - Quel médicament ?
    - Which medicine?
    - Mes médocs
    - My meds
  fr: "Certains aliments modifient l’effet d’un traitement : pamplemousse, alcool, tisanes, ou feuilles vertes avec certains anticoagulants. Demandez au pharmacien, et n’arrêtez jamais un traitement de vous-même. Je ne conseille aucun médicament. Si un visage gonfle ou que la respiration gêne, appelez les secours."
  en: "Some foods change how a medicine works: grapefruit, alcohol, herbal teas, or leafy greens with some blood thinners. Ask your pharmacist, and never stop a treatment on your own. I can’t recommend a medicine. If a face swells or breathing is hard, call emergency services."

obesity:
  questions:
    - Obésité
    - Obesity
    - Keto
    - Régime cétogène
    - Intermittent fasting
    - Jeûne intermittent
    - I want to lose weight
    - Surpoids
    - Overweight
    - Perdre des kilos
  fr: Ce qui dure, c’est moins d’huile, de boissons sucrées et de féculent, et plus de légumes. Un régime strict ne convient pas à tous, surtout sous traitement.
  en: What lasts is less oil, fewer sweet drinks, smaller portions of starch and more vegetables. A strict diet does not suit everyone, above all on medication.

weak_immunity:
  questions:
    - Cancer
    - Chimiothérapie
    - Chemotherapy
    - HIV
    - VIH
    - Après une opération
    - After surgery
    - En chimio
    - On chemo
    - On ARVs
    - Il a été opéré
    - Tuberculose
    - Tuberculosis
    - TB
  fr: Aucun aliment ne remplace le traitement. On conseille de petits repas fréquents, riches en protéines, bien cuits et servis aussitôt, avec une eau sûre.
  en: No food replaces treatment. The usual advice is small, frequent meals rich in protein, well cooked and served at once, with safe water.

liver_disease:
  questions:
    - Hépatite
    - Hepatitis
    - Fatty liver
    - Cirrhose
    - Liver disease
    - Stéatose
    - Cirrhosis
    - Maladie du foie
  fr: On évite l’alcool, les remèdes à base de plantes non prescrits et les grains moisis, et on limite le sucre et la friture.
  en: Avoid alcohol, unprescribed herbal remedies and mouldy grains, and limit sugar and fried food.
